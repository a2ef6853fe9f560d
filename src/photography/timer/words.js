import { countText } from "#utils/numbers";
import { clockText, exposureText, spelledTime } from "#utils/timeText";
import { atTheStart, COUNT_IN_MS, isProcess, lengthOf, totalLeftMs } from "./countdown";
import { agitationsAfter, warningMs } from "./cues";

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;

// Rounded up, so that zero shows at the very end and not for a second before it.
const secondsIn = (ms) => Math.ceil(ms / 1000);

export const titleOf = (timer) => timer.params.title ?? (isProcess(timer) ? "Process timer" : "Timer");

/** The time left in the step in hand. An exposure under a minute is in seconds, as its tool gave it. */
export function leftText(timer, { index, leftMs }) {
  const { seconds } = timer.steps[index];
  return (seconds < 60 && !isProcess(timer) ? exposureText : clockText)(Math.min(seconds, secondsIn(leftMs)));
}

export const totalText = (timer, standing) => clockText(secondsIn(totalLeftMs(timer, standing)));

/** What the time left is of: "Develop · N · 23 °C". */
export function stepCaption({ steps, mainStep, params }, { phase, index }) {
  const name = phase === "waiting" ? `Next: ${steps[index].name}` : steps[index].name;
  return index === mainStep && params.detail ? `${name} · ${params.detail}` : name;
}

export function agoText(ms) {
  const seconds = Math.floor(ms / 1000);
  if (seconds < 1) return "just now";
  if (seconds >= DAY_S) return `${countText(Math.floor(seconds / DAY_S), "day")} ago`;
  return `${spelledTime(seconds < HOUR_S ? seconds : seconds - (seconds % 60))} ago`;
}

export function agitationText(agitation) {
  if (!agitation) return undefined;
  if (agitation === "continuous") return "Agitate all the time";
  const { firstS, forS, everyS } = agitation;
  if (!everyS) return `Agitate for the first ${spelledTime(firstS)}`;
  const repeat = `${spelledTime(forS)} in every ${everyS === 60 ? "minute" : spelledTime(everyS)}`;
  return firstS === forS ? repeat : `First ${spelledTime(firstS)}, then ${repeat}`;
}

const soonText = (ms) => exposureText(secondsIn(ms));

function runningAdvice(timer, { index, leftMs }) {
  const warning = warningMs(timer, index);
  if (!isProcess(timer))
    return leftMs <= (warning || COUNT_IN_MS)
      ? { prompt: "Ready to close", brief: "get ready", urgent: true }
      : { prompt: "Shutter open" };
  if (leftMs <= warning) return { prompt: "Drain", brief: "drain now", urgent: true };

  const step = timer.steps[index];
  const elapsedMs = lengthOf(step) - leftMs;
  const [spell] = agitationsAfter(timer, index, elapsedMs, 1);
  if (!spell) return {};
  if (elapsedMs < spell.from) return { prompt: `Rest · ${soonText(spell.from - elapsedMs)}` };
  const prompt = spell.to < lengthOf(step) - warning ? `Agitate · ${soonText(spell.to - elapsedMs)}` : "Agitate";
  return { prompt, brief: "agitate now", urgent: true };
}

/**
 * What to do now: a `prompt` for the dial, which may be `urgent`, a `brief` one for the running bar, and how long it is
 * `since` the time stopped. Any of them may be missing.
 */
export function adviceOf(timer, standing, now) {
  const { phase, index, mark } = standing;
  if (phase === "running") return runningAdvice(timer, standing);
  if (phase === "leadIn") {
    const prompt = `${isProcess(timer) ? "Begin" : "Open"} in ${soonText(mark - now)}`;
    return { prompt, brief: prompt.toLowerCase(), urgent: true };
  }
  const ago = agoText(now - mark);
  if (phase === "paused") return { prompt: "Paused", brief: "paused", since: `Paused ${ago}` };
  if (phase === "waiting")
    return {
      prompt: "Tap anywhere",
      brief: "waiting for you",
      since: `${timer.steps[index - 1].name} ended ${ago}`,
      urgent: true,
    };
  return {
    prompt: isProcess(timer) ? "Finished" : "Close the shutter",
    brief: `ended ${ago}`,
    since: `Ended ${ago}`,
    urgent: true,
  };
}

/** What to expect of a plan. */
export const readyAdvice = (plan) => ({
  prompt: isProcess(plan) ? `${totalText(plan, atTheStart(plan))} in all` : "3-2-1, then open",
});

const heard = (sound, title, subtitle) => ({ sound, title, subtitle });

/** Every sound that a timer of this kind makes, to be learnt beforehand. */
export const soundsOf = (timer) =>
  isProcess(timer)
    ? [
        heard("count", "Three, two, one", "A pip each second"),
        heard("bell", "A step begins", "One bell for step 1, two for step 2, and so on"),
        heard("agitate", "Agitate", "A quick trill"),
        heard("rest", "Stop agitating", "One low note"),
        heard("warning", "Drain", "A long slide down"),
        heard("end", "The step has ended", "A long buzz"),
        heard("knock", "Waiting or paused", "Two knocks, every 10 s. Tap anywhere to go on"),
        heard("finish", "All done", "A rising tune"),
      ]
    : [
        heard("count", "Three, two, one", "A pip each second"),
        heard("open", "Open the shutter", "One high note"),
        heard("warning", "Ten seconds left", "A long slide down"),
        heard("end", "Close the shutter", "A long buzz"),
        heard("knock", "Paused", "Two knocks, every 10 s"),
      ];
