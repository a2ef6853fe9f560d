import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { useDefaultGate, useGate } from "#hooks/useGate";
import { useResumed } from "#hooks/useResumed";
import { choiceInAddress, choiceOf } from "#photography/gear/gates";
import { entryInAddress, lengthInput, readFocal } from "#photography/gear/lengths";
import { standardFocalFor } from "#photography/optics/usualFocals";
import { paramText } from "#utils/addressParams";

const inAddress = (params) => ({
  ...(params?.format != null && { gate: choiceInAddress(params), focal: null, lensId: null }),
  ...(params?.focal != null && { focal: entryInAddress(paramText(params.focal)), lensId: null }),
});

/** The gate and lens being converted: from the address, else the last visit, else the default format. */
export function useLensChoice(params) {
  const [left, edit] = useResumed("conversion", () => inAddress(params));
  const defaultGate = useDefaultGate();
  const choice = left.gate ?? choiceOf(defaultGate);
  const gate = useGate(choice);
  const { lensId } = left;
  const catalogue = useCatalogueLenses(gate && (gate.camera || lensId) ? gate : null);

  const entry = left.focal ?? { mm: standardFocalFor(gate ?? defaultGate), unit: "mm" };
  const focal = lengthInput(readFocal, entry, (next) => edit({ gate: choice, focal: next, lensId: next.mm && lensId }));
  // A remembered zoom or fisheye must not read as a plain lens while the catalogue loads.
  const known = gate && focal.value && (!lensId || catalogue);
  return {
    gate,
    lens: known ? (catalogue?.find(({ id }) => id === lensId) ?? { focalMm: focal.value }) : null,
    focal,
    catalogue,
    chooseGate: (chosen) => edit({ gate: choiceOf(chosen), focal: entry }),
    chooseLens: (chosen) => edit({ gate: choice, lensId: chosen.id, focal: { unit: entry.unit, mm: chosen.focalMm } }),
  };
}
