import { useLayoutEffect, useState, useSyncExternalStore } from "react";
import { useInForeground } from "#hooks/useInForeground";
import { useOnDemand } from "#hooks/useOnDemand";
import { useDevices } from "#hooks/useServices";
import { standingOf } from "#photography/timer/countdown";
import { adviceOf } from "#photography/timer/words";

/** The timer's devices, or null while they load. */
export const useTimerKit = (needed) => useOnDemand(useDevices().timerKit, needed);

/** Tells the time now, and again whenever the timer's figures change. Returns the function that stops it. */
function tickWith(timer, clock, onTick) {
  let wait;
  function tick() {
    const now = clock.now();
    onTick(now);
    const toNextSecond = (standingOf(timer, now).mark - now) % 1000;
    wait = setTimeout(tick, toNextSecond > 0 ? toNextSecond : toNextSecond + 1000);
  }
  tick();
  return () => clearTimeout(wait);
}

/** A timer's `standing` and its `advice`, kept up to date for as long as they are `seen`. */
export function useStanding(timer, seen = true) {
  const { clock } = useDevices();
  const inFront = useInForeground();
  const [tickedAt, setTickedAt] = useState(clock.now);
  useLayoutEffect(() => (seen ? tickWith(timer, clock, setTickedAt) : undefined), [timer, clock, seen, inFront]);
  const now = Math.max(tickedAt, timer.touchedAt);
  const standing = standingOf(timer, now);
  return { standing, advice: adviceOf(timer, standing, now) };
}

const NO_SOUND_YET = { watch: () => () => {}, isHeldBack: () => false };

/** Whether a browser will not sound this timer's cues until the page is tapped, as after a reload. */
export function useSoundHeldBack({ phase }) {
  const { watch, isHeldBack } = useTimerKit(phase !== "ended")?.sound ?? NO_SOUND_YET;
  return useSyncExternalStore(watch, isHeldBack) && phase !== "ended";
}
