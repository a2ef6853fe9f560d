import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "timer";

let queue = Promise.resolve();

/** A browser may refuse, and the timer tells its users to keep the screen on. */
export function keepAwake(awake) {
  queue = queue.then(() => (awake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG))).catch(() => {});
}
