import { useResumedField } from "#hooks/useResumed";
import { lengthInput } from "#photography/gear/lengths";
import { entryInUnit } from "#photography/optics/lensChoice";

/** A panel's length, for LengthField. It is converted whenever the focal length changes its unit. */
export function usePanelLength(name, read, mainUnit) {
  const [left, setLeft] = useResumedField("conversionPanels", name);
  const entry = left.mainUnit === mainUnit ? left : entryInUnit(read, left, mainUnit);
  return lengthInput(read, entry, (next) => setLeft({ ...next, mainUnit }));
}
