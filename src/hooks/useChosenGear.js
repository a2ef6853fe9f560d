import { paramText } from "#utils/addressParams";
import { useDefaultGate, useGate } from "./useGate";
import { useLensSets } from "./useLensSets";

/**
 * The `gate` of a remembered choice, and its `set` if it has one, with the back that is on it now. A set that has gone
 * leaves its format, and a format that has gone leaves no gate.
 */
export function useChosenGear(choice) {
  const sets = useLensSets();
  const plain = useGate({ formatId: choice?.formatId, cameraId: choice?.cameraId });
  const set = sets.find(({ id, gate }) => gate && id === choice?.setId);
  return { set, gate: set?.gate ?? plain };
}

/** The same, falling back to the default format, unless the missing format is the one that `address` asks for. */
export function useGearOrDefault(choice, address) {
  const { set, gate } = useChosenGear(choice);
  const defaultGate = useDefaultGate();
  const asked = choice && choice.formatId === paramText(address?.format);
  return { set, gate: gate ?? (asked ? null : defaultGate) };
}
