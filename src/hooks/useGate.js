import { gateOf, gatesOfSet } from "#photography/gear/gates";
import { FIRST_FORMAT_ID } from "#photography/gear/records";
import { useSaved } from "./useSaved";

/** The gate of a format, or null when there is no such format. With a `setId`, that set's gate if it has the format. */
export function useGate({ formatId, cameraId, setId }) {
  const customFormats = useSaved((state) => state.customFormats);
  const set = useSaved((state) => setId && state.lensSets.find(({ id }) => id === setId));
  const gates = set ? gatesOfSet(set, customFormats) : [];
  return gates.find((gate) => gate.formatId === formatId) ?? gateOf({ formatId, cameraId }, customFormats);
}

const FIRST_DEFAULT = gateOf({ formatId: FIRST_FORMAT_ID });

export const useDefaultGate = () =>
  useGate({ formatId: useSaved((state) => state.settings.defaultFormatId) }) ?? FIRST_DEFAULT;
