import { readBaseTime } from "./inputs";
import { everyStep, stepInUse } from "./nSteps";
import { boundedTime } from "./timeSum";
import { timerText } from "./words";

function baseOf(entry) {
  if (entry?.seconds) return { value: entry.seconds, text: timerText(entry.seconds), source: "calculator" };
  const text = entry?.text ?? "";
  return { ...readBaseTime(text), text };
}

/** N adjust as it was `left`, with this profile: its `base`, its `steps` with their `seconds`, and the `step` in use. */
export function adjustmentOf(left, profile) {
  const base = baseOf(left.base);
  const timed = (step) => (step.factor && base.value ? { ...step, ...boundedTime(base.value * step.factor) } : step);
  const steps = profile ? everyStep(profile.steps).map(timed) : [];
  return { base, steps, step: profile && stepInUse(steps, left.step) };
}
