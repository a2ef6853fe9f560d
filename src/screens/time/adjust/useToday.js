import { useSyncExternalStore } from "react";
import { useDevices } from "#hooks/useServices";
import { everySecond } from "#utils/everySecond";
import { dayStamp } from "#utils/timeText";

/** The local day, kept up to date while the screen is open. */
export function useToday() {
  const { clock } = useDevices();
  return useSyncExternalStore(everySecond, () => dayStamp(clock.now()));
}
