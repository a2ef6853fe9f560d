import { COUNT_IN_MS, isProcess, lengthOf, spansOf } from "./countdown";

// The room that one sound is given before the next.
const BEAT_MS = 500;
const KNOCK_MS = { first: 3000, every: 10000 };
// Time to get back to the cable release.
const SHUTTER_WARNING_S = 10;

/** How long before a step's end its warning comes. A step too short to be warned of has 0. */
export function warningMs(timer, index) {
  const ms = (isProcess(timer) ? (timer.drainS ?? 0) : SHUTTER_WARNING_S) * 1000;
  return lengthOf(timer.steps[index]) >= 2 * ms ? ms : 0;
}

/** The next `count` spells of agitation that are not over at `elapsedMs`, as { from, to } in ms of the step. */
export function agitationsAfter(timer, index, elapsedMs, count) {
  const step = timer.steps[index];
  if (!step.agitation) return [];
  const { firstS, forS, everyS } = step.agitation === "continuous" ? { firstS: step.seconds } : step.agitation;
  const spells = elapsedMs < firstS * 1000 ? [{ from: 0, to: firstS * 1000 }] : [];
  if (!everyS) return spells;
  // No spell begins once it is time to drain.
  const closing = lengthOf(step) - (warningMs(timer, index) || COUNT_IN_MS);
  const every = everyS * 1000;
  const first = (Math.floor(Math.max(firstS * 1000, elapsedMs - forS * 1000) / every) + 1) * every;
  for (let from = first; from < closing && spells.length < count; from += every)
    spells.push({ from, to: from + forS * 1000 });
  return spells;
}

const repeated = (sound, from, gapMs, count) =>
  Array.from({ length: count }, (_, beat) => ({ sound, at: from + beat * gapMs }));

const countIn = (to) => repeated("count", to - COUNT_IN_MS, 1000, COUNT_IN_MS / 1000);

function cuesOfSpan(timer, { index, runsFrom, endsAt }, after, count) {
  // A step of a process strikes its own number, like a clock.
  const opening = isProcess(timer) ? repeated("bell", runsFrom, BEAT_MS, index + 1) : [{ sound: "open", at: runsFrom }];
  const opened = runsFrom + opening.length * BEAT_MS;
  const warning = warningMs(timer, index);
  const zero = endsAt - lengthOf(timer.steps[index]);
  const agitation = agitationsAfter(timer, index, Math.max(after, opened) - zero, count + 1).flatMap(({ from, to }) => [
    { sound: "agitate", at: Math.max(zero + from, opened) },
    { sound: "rest", at: zero + to },
  ]);
  const last = isProcess(timer) && index === timer.steps.length - 1;
  return [
    ...countIn(runsFrom),
    ...opening.filter(({ at }) => at < endsAt),
    ...agitation.filter(({ at }) => at < endsAt - (warning || COUNT_IN_MS)),
    ...(warning && endsAt - warning > runsFrom ? [{ sound: "warning", at: endsAt - warning }] : []),
    ...countIn(endsAt).filter(({ at }) => at >= opened),
    { sound: last ? "finish" : "end", at: endsAt },
  ].map((cue) => ({ ...cue, index }));
}

function knocks(from, after, count) {
  const passed = Math.max(0, Math.floor((after - from) / KNOCK_MS.every) + 1);
  return repeated("knock", from + passed * KNOCK_MS.every, KNOCK_MS.every, count);
}

function cuesNear(timer, after, count) {
  if (timer.paused) return knocks(timer.touchedAt, after, count);
  const spans = spansOf(timer);
  const { index, endsAt } = spans.at(-1);
  return [
    ...spans.flatMap((span) => cuesOfSpan(timer, span, after, count)),
    ...(index < timer.steps.length - 1 ? knocks(endsAt + KNOCK_MS.first, after, count) : []),
  ];
}

/**
 * What is to be heard later than `after`, in order: each a { sound, at }, with the `index` of its step. Every step's
 * end is listed, and of the cues that repeat, at least the next `count`.
 */
export const cuesAfter = (timer, after, count) =>
  cuesNear(timer, after, count)
    .filter(({ at }) => at > after && at >= timer.touchedAt)
    .sort((one, other) => one.at - other.at);

/** Whether a cue is still worth sounding. A beat that is late misleads; other cues are better late than lost. */
export const isFresh = ({ sound, at }, now) => now - at <= (["count", "bell"].includes(sound) ? 300 : 2000);
