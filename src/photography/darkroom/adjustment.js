import { readBaseTime } from "./inputs";
import { everyStep, stepInUse } from "./nSteps";
import { readTemperature, temperatureFactor, temperatureText, USUAL_C } from "./temperature";
import { boundedTime } from "./timeSum";
import { timerText } from "./words";

function baseOf(entry, normalS) {
  if (entry?.seconds) return { value: entry.seconds, text: timerText(entry.seconds), source: "calculator" };
  if (!entry && normalS) return { value: normalS, text: timerText(normalS), source: "profile" };
  const text = entry?.text ?? "";
  return { ...readBaseTime(text), text };
}

/** The temperature as it was left: its `text`, reading and `words`. One from another day is `stale`, and is dropped. */
export function temperatureOf(typed, unit, isToday) {
  const text = isToday ? typed : "";
  const reading = readTemperature(text, unit);
  const words = reading.value && temperatureText(reading.value, reading.unit);
  return { ...reading, text, unit, words, stale: !isToday && typed !== "" };
}

/** N adjust's `base`, the temperature's factor (`warmth`), the `steps` with their `seconds`, and the `step` in use. */
export function adjustmentOf(left, profile, temperature) {
  const base = baseOf(left.base, profile?.normalS);
  const warmth = temperature.value ? temperatureFactor(temperature.value, profile?.normalC ?? USUAL_C) : 1;
  const timed = (step) =>
    step.factor && base.value && !temperature.error
      ? { ...step, ...boundedTime(base.value * step.factor * warmth) }
      : step;
  const steps = everyStep(profile?.steps ?? []).map(timed);
  // With no profile there is only N, which says something once a temperature or a step is given.
  const asked = profile || temperature.value || left.step;
  return { base, warmth, steps, step: asked ? stepInUse(steps, left.step) : undefined };
}
