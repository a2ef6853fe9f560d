import { sheetsOfBatch } from "#photography/sheets/batches";
import { filmAreaOf } from "#photography/sheets/sizes";
import { useSaved } from "./useSaved";

function contentsOf(batch, sheets) {
  const { all, chosen } = sheetsOfBatch(batch, sheets);
  return chosen.length ? { id: batch.id, all, chosen, area: filmAreaOf(chosen) } : null;
}

/** The batch that an address names, with `all` its sheets, those `chosen` and their `area`. Null if none of it waits. */
export function useBatch(params) {
  const batch = useSaved((state) => state.phone.batches.find(({ id }) => id === params?.batch));
  const sheets = useSaved((state) => state.sheets);
  return batch ? contentsOf(batch, sheets) : null;
}
