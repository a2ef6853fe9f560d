import { coverageOf, reachOf } from "./coverage";

const REACH_NOTES = {
  short: "bellows too short",
  infinity: "focuses at infinity only",
  long: "may need a recessed board",
  unknown: "bellows reach unknown",
};

/** A catalogue lens's fit in a few words, for a list row. */
export function fitText(lens, gate) {
  if (lens.system) return gate.camera ? "" : lens.system;
  const coverage = coverageOf(lens.circleMm, gate);
  const circle = coverage ? `Circle about ${Math.round(lens.circleMm)} mm` : "Coverage unknown";
  return [circle, REACH_NOTES[reachOf(lens, gate.camera)?.verdict]].filter(Boolean).join(" · ");
}
