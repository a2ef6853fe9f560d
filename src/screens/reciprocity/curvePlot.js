import { figuresEndOf, neededTime, onsetOf } from "#photography/exposure/reciprocity";

export const PLOT = { height: 200, left: 50, right: 22, top: 12, bottom: 176 };

const DIVISIONS = 4;
const SAMPLES = 32;
const RESTING_REACH_S = 60;

const stepsIn = (unit, unitS, counts) => counts.map((count) => ({ unit, count, seconds: count * unitS }));
const STEPS = [
  ...stepsIn("s", 1, [0.5, 1, 2, 3, 5, 10, 15, 20, 30]),
  ...stepsIn("min", 60, [1, 2, 3, 5, 10, 15, 20, 30]),
  ...stepsIn("h", 3600, [1, 2, 3, 5, 10, 15, 25, 50, 100, 200]),
];

const stepToReach = (seconds) => STEPS.find((step) => step.seconds * DIVISIONS >= seconds) ?? STEPS.at(-1);

/** The division of the metered axis that shows both this exposure and where the film starts to slow. */
export const meteredStepFor = (film, meteredS) =>
  stepToReach(Math.max(meteredS ? meteredS * 1.15 : RESTING_REACH_S, onsetOf(film) * 1.5));

const ticksOf = (step, divisions, place) =>
  Array.from({ length: divisions }, (_, index) => ({
    at: place(step.seconds * (index + 1)),
    text: `${step.count * (index + 1)} ${step.unit}`,
  }));

/** A film's curve on plain axes, as data sheets draw it: paths, ticks, and the scales `x` and `y` from seconds. */
export function plotOf(film, step, width) {
  const reachS = step.seconds * DIVISIONS;
  const longestS = neededTime(film, reachS);
  const rise = stepToReach(longestS);
  const levels = Math.min(DIVISIONS, Math.ceil(longestS / rise.seconds));
  const x = (seconds) => PLOT.left + ((width - PLOT.left - PLOT.right) * seconds) / reachS;
  const y = (seconds) => PLOT.bottom - (PLOT.bottom - PLOT.top) * Math.min(1, seconds / (rise.seconds * levels));

  const rows = (film.table ?? []).filter(([meteredS]) => meteredS <= reachS);
  const onsetS = Math.min(onsetOf(film), reachS);
  const times = [
    ...Array.from({ length: SAMPLES + 1 }, (_, index) => (reachS * index) / SAMPLES),
    // Both sides of the threshold, where the curve may jump.
    onsetS,
    onsetS * 1.0001,
    ...rows.map(([meteredS]) => meteredS),
  ].sort((a, b) => a - b);
  const through = (some) =>
    some
      .map(
        (seconds, index) => `${index ? "L" : "M"}${x(seconds).toFixed(1)} ${y(neededTime(film, seconds)).toFixed(1)}`,
      )
      .join("");
  const endS = figuresEndOf(film);

  return {
    x,
    y,
    rows,
    published: through(times.filter((seconds) => seconds <= endS)),
    extrapolated: reachS > endS ? through(times.filter((seconds) => seconds >= endS)) : null,
    uncorrected: `M${x(0)} ${y(0)}L${x(reachS)} ${y(reachS)}`,
    added: `${through(times)}V${y(reachS)}Z`,
    meteredTicks: ticksOf(step, DIVISIONS, x),
    correctedTicks: ticksOf(rise, levels, y),
  };
}
