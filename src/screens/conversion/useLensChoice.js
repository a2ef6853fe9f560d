import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { useGearOrDefault } from "#hooks/useChosenGear";
import { useDefaultGate } from "#hooks/useGate";
import { useResumed } from "#hooks/useResumed";
import { useSaved } from "#hooks/useSaved";
import { lengthInput } from "#photography/gear/lengths";
import {
  choosingLens,
  gearChoiceOf,
  lensAfterMove,
  lensInAddress,
  readLens,
  rememberedLens,
} from "#photography/optics/lensChoice";
import { hasFixedLens, standardFocalFor } from "#photography/optics/usualFocals";

const listedLens = (catalogue, gate, lensId, focalMm) =>
  catalogue?.find((lens) => (lensId ? lens.id === lensId : hasFixedLens(gate) && lens.focalMm === focalMm));

/** The gate and lens being converted: from the address, else the last visit, else the default format. */
export function useLensChoice(address) {
  const [left, edit] = useResumed("conversion", () => lensInAddress(address));
  const { lensId } = left;
  const { gate, set } = useGearOrDefault(left.gate, address);
  const defaultGate = useDefaultGate();
  const owned = useSaved((state) => lensId && state.lenses.find(({ id }) => id === lensId));
  const catalogue = useCatalogueLenses(gate?.camera?.kind === "roll" || (lensId && !owned) ? gate : null);

  const unit = left.focal?.unit ?? "mm";
  const entry = owned
    ? { mm: owned.focalMm, unit }
    : (left.focal ?? { mm: standardFocalFor(gate ?? defaultGate), unit });
  // A lens is remembered with its gate, which may so far be only the default.
  const onGate = gate && !set ? { gate: gearChoiceOf(gate) } : null;
  const focal = lengthInput(readLens, entry, (next) =>
    edit({ ...onGate, focal: next, lensId: next.mm ? lensId : null }),
  );
  const lens =
    gate && (owned ?? listedLens(catalogue, gate, lensId, focal.value) ?? rememberedLens({ ...left, focal: entry }));
  return {
    gate,
    set,
    lens,
    focal,
    catalogue,
    chooseGate: (next, option) =>
      edit({ gate: gearChoiceOf(next), ...lensAfterMove({ gate, lens, entry }, next, option?.set) }),
    chooseLens: (next) => edit({ ...onGate, ...choosingLens(next, unit) }),
    chooseBoth: (nextGate, next) => edit({ gate: gearChoiceOf(nextGate), ...choosingLens(next) }),
  };
}
