import { AppState } from "react-native";
import { alarmsFor } from "#photography/timer/alarms";
import { hasEnded } from "#photography/timer/countdown";
import { cuesAfter, isFresh } from "#photography/timer/cues";
import { storedTimer } from "#photography/timer/records";
import { isAway } from "#utils/isAway";

// Each wait is worked out afresh from the clock, so no error adds up.
const LONGEST_WAIT_MS = 1000;
const AWAKE_AFTER_END_MS = 60000;

/**
 * Sounds the stored timer's cues, books its notifications and keeps the screen awake, until the returned function is
 * called. It draws nothing, so no cue waits for a render. Stopping leaves the notifications to ring.
 */
export function conduct(saved, { clock, haptics }, { alarms, keepAwake, sound }) {
  let timer = storedTimer(saved.getState());
  let heardUntil = clock.now();
  let away = isAway();
  let awake = false;
  let wait;

  function stayAwake(wanted) {
    if (wanted !== awake) keepAwake(wanted);
    awake = wanted;
  }

  function soundWhatIsDue() {
    clearTimeout(wait);
    const now = clock.now();
    const live = Boolean(timer) && !hasEnded(timer, now - AWAKE_AFTER_END_MS);
    stayAwake(live && !away);
    if (!live) return;
    for (const cue of cuesAfter(timer, heardUntil, 1)) {
      if (cue.at > now || !isFresh(cue, now)) continue;
      sound.play(cue.sound);
      haptics[cue.sound === "count" ? "light" : "medium"]();
    }
    heardUntil = now;
    const [next] = cuesAfter(timer, now, 1);
    wait = setTimeout(soundWhatIsDue, Math.min(LONGEST_WAIT_MS, (next?.at ?? Infinity) - clock.now()));
  }

  function follow() {
    soundWhatIsDue();
    alarms.set(timer ? alarmsFor(timer, clock.now(), alarms.limit) : []);
    if (!away) alarms.clearRung();
  }

  const closeSound = sound.open();
  const unsubscribe = saved.subscribe((state) => {
    const before = timer;
    timer = storedTimer(state);
    if (timer === before) return;
    // A touch has a cue of its own, at that very moment.
    if (timer && timer.touchedAt !== before?.touchedAt) heardUntil = timer.touchedAt - 1;
    follow();
  });
  const appState = AppState.addEventListener("change", () => {
    // What fell due meanwhile was for the notifications to ring.
    if (away) heardUntil = clock.now();
    away = isAway();
    follow();
  });
  follow();

  return () => {
    clearTimeout(wait);
    unsubscribe();
    appState.remove();
    stayAwake(false);
    closeSound();
  };
}
