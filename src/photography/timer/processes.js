// The makers' figures are from their data sheets: docs/tools/timer.md. Where they give a range, this is its longer end.
const ILFORD = { firstS: 10, forS: 10, everyS: 60 };
const KODAK = { firstS: 5, forS: 5, everyS: 30 };

const step = (name, seconds, agitation = null) => ({ name, seconds, agitation });

const STOP = step("Stop", 30, "continuous");
const PHOTO_FLO = step("Photo-Flo", 30);

const ilfordSteps = (agitation) => [
  step("Develop", null, agitation),
  STOP,
  step("Fix", 300, ILFORD),
  step("Wash", 600),
];

const kodakSteps = (fixS, ...washing) => [step("Develop", null, KODAK), STOP, step("Fix", fixS, KODAK), ...washing];

const ready = (id, name, about, steps) => ({ id, name, about, steps, presoakS: null, pauseS: null, drainS: 10 });

export const READY_PROCESSES = [
  ready("ilford", "Ilford", "Four inversions each minute", ilfordSteps(ILFORD)),
  ready("kodak", "Kodak", "Five to seven inversions each 30 s", kodakSteps(240, step("Wash", 1800), PHOTO_FLO)),
  ready(
    "kodak-clearing",
    "Kodak with clearing agent",
    "A much shorter wash",
    kodakSteps(240, step("Rinse", 30), step("Clearing agent", 120), step("Wash", 300), PHOTO_FLO),
  ),
  ready("kodak-t-max", "Kodak T-Max", "A longer fix", kodakSteps(300, step("Wash", 1800))),
  ready(
    "continuous",
    "Continuous agitation",
    "Trays and drums. Ilford allows up to 15% less time",
    ilfordSteps("continuous"),
  ),
  ready("stand", "Stand", "Agitate for a minute, then leave it", ilfordSteps({ firstS: 60 })),
];

/** The process with this id, or else the first ready one. */
export const processWith = (id, own) =>
  [...own, ...READY_PROCESSES].find((process) => process.id === id) ?? READY_PROCESSES[0];

// A plan is a timer that has not been started. It copies its steps, so editing a process never moves a running timer.

export const exposurePlan = (params, seconds) => ({ params, steps: [step("Exposure", seconds)], mainStep: 0 });

export function processPlan(params, developS, { steps, presoakS, pauseS, drainS }) {
  const all = presoakS ? [step("Pre-soak", presoakS), ...steps] : steps;
  return {
    params,
    steps: all.map(({ name, seconds, agitation }) => step(name, seconds ?? developS, agitation)),
    mainStep: all.findIndex(({ seconds }) => !seconds),
    pauseS,
    drainS,
  };
}

/** The parameters that load a timer again, with the time that it really ran for. */
export const addressOf = ({ params, steps, mainStep }) => ({ ...params, seconds: String(steps[mainStep].seconds) });
