// A timer holds clock times and never counts, so what it shows depends only on what time it is now.

export const COUNT_IN_MS = 3000;

export const isProcess = ({ params }) => params.kind === "process";

export const lengthOf = (step) => Math.round(step.seconds * 1000);

/** When each step runs, as far as is known: a step that waits for a tap has no times yet. */
export function spansOf({ steps, step, runsFrom, endsAt, pauseS }) {
  const spans = [{ index: step, runsFrom, endsAt }];
  for (let index = step + 1; pauseS && index < steps.length; index++) {
    const from = spans.at(-1).endsAt + pauseS * 1000;
    spans.push({ index, runsFrom: from, endsAt: from + lengthOf(steps[index]) });
  }
  return spans;
}

/**
 * Where a timer stands: its `phase` (leadIn, running, paused, waiting or ended), the `index` of the step in hand, that
 * step's `leftMs`, and the `mark`, which is the moment that the phase counts down to or up from.
 */
export function standingOf(timer, now) {
  const at = timer.paused ? timer.touchedAt : now;
  const spans = spansOf(timer);
  const { index, runsFrom, endsAt } = spans.find((span) => at < span.endsAt) ?? spans.at(-1);
  const leftMs = endsAt - Math.max(at, runsFrom);
  if (timer.paused) return { phase: "paused", index, leftMs, mark: at };
  if (at < runsFrom) return { phase: "leadIn", index, leftMs, mark: runsFrom };
  if (at < endsAt) return { phase: "running", index, leftMs, mark: endsAt };
  const next = timer.steps[index + 1];
  return next
    ? { phase: "waiting", index: index + 1, leftMs: lengthOf(next), mark: endsAt }
    : { phase: "ended", index, leftMs: 0, mark: endsAt };
}

export const hasEnded = (timer, now) => standingOf(timer, now).phase === "ended";

export const needsTap = ({ phase }) => phase === "waiting" || phase === "paused";

/** The time in this step and all that follow, with any set pauses between them. */
export const totalLeftMs = ({ steps, pauseS }, { index, leftMs }) =>
  steps.slice(index + 1).reduce((sum, step) => sum + (pauseS ?? 0) * 1000 + lengthOf(step), leftMs);

const setGoing = (timer, { index, leftMs }, now, leadMs) => ({
  ...timer,
  step: index,
  runsFrom: now + leadMs,
  endsAt: now + leadMs + leftMs,
  touchedAt: now,
  paused: false,
});

/** How a plan stands before it is started. */
export const atTheStart = ({ steps }) => ({ phase: "ready", index: 0, leftMs: lengthOf(steps[0]) });

export const started = (plan, now) => setGoing(plan, atTheStart(plan), now, COUNT_IN_MS);

// Each move below gives the timer back as it was when it does not apply.

export function paused(timer, now) {
  const { phase } = standingOf(timer, now);
  return phase === "leadIn" || phase === "running" ? { ...timer, paused: true, touchedAt: now } : timer;
}

/** For a pause by mistake: the light or the developer went on working. */
export const neverPaused = (timer, now) => (timer.paused ? { ...timer, paused: false, touchedAt: now } : timer);

/** Goes on from a pause, or to the step that waits. A shutter has to be opened again, so it gets a new lead-in. */
export function carriedOn(timer, now) {
  const standing = standingOf(timer, now);
  return needsTap(standing) ? setGoing(timer, standing, now, isProcess(timer) ? 0 : COUNT_IN_MS) : timer;
}

/** Ends it now. Once the film is developed it finishes with the steps that were done; before that, nothing is left. */
export function cutShort(timer, now) {
  const { phase, index } = standingOf(timer, now);
  if (phase === "ended") return timer;
  if (index <= timer.mainStep) return null;
  return setGoing({ ...timer, steps: timer.steps.slice(0, index) }, { index: index - 1, leftMs: 0 }, now, 0);
}
