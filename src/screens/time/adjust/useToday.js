import { useSyncExternalStore } from "react";
import { useDevices } from "#hooks/useServices";
import { dayStamp } from "#utils/timeText";

// A timer set for midnight would be late after the phone has slept or changed its time zone.
function everySecond(onTick) {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** The local day, kept up to date while the screen is open. */
export function useToday() {
  const { clock } = useDevices();
  return useSyncExternalStore(everySecond, () => dayStamp(clock.now()));
}
