import { useSaved } from "./useSaved";
import { useDevices } from "./useServices";

const NONE = {};

/** The calibrations that were made on this kind of phone, by rear camera. */
export function useCalibrations() {
  const { phoneKind } = useDevices();
  return useSaved(({ phone }) => phone.calibrations[phoneKind] ?? NONE);
}
