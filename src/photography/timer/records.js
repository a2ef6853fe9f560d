import * as v from "valibot";
import { editPhone } from "#utils/changes";
import { finiteField, idField, rangeField, typedField } from "#utils/storedFields";
import { LONGEST_TIME_S } from "#utils/timeText";

export const EXPOSURE_LIMITS = { min: 0.001, max: LONGEST_TIME_S };
export const STEP_LIMITS = { min: 1, max: LONGEST_TIME_S };
export const INTERVAL_LIMITS = { min: 5, max: LONGEST_TIME_S };
// Any shorter, and one step's end would sound over the count-in to the next.
export const PAUSE_LIMITS = { min: 5, max: 600 };
export const DRAIN_LIMITS = { min: 5, max: 60 };
export const MAX_STEPS = 12;

const stepTime = rangeField(STEP_LIMITS);
const pauseTime = v.nullish(rangeField(PAUSE_LIMITS));
const drainTime = v.nullish(rangeField(DRAIN_LIMITS));

const STEP_FIELDS = {
  name: v.string(),
  agitation: v.nullish(
    v.union([
      v.literal("continuous"),
      v.pipe(
        v.looseObject({ firstS: stepTime, forS: v.nullish(stepTime), everyS: v.nullish(rangeField(INTERVAL_LIMITS)) }),
        v.check(({ forS, everyS }) => (forS ? forS < everyS : !everyS)),
      ),
    ]),
  ),
};

const runningTimer = v.pipe(
  v.looseObject({
    // The address that it was started from, whole.
    params: v.record(v.string(), v.string()),
    steps: v.array(v.looseObject({ ...STEP_FIELDS, seconds: rangeField(EXPOSURE_LIMITS) })),
    // Which step is the exposure or the development.
    mainStep: v.number(),
    pauseS: pauseTime,
    drainS: drainTime,
    // The step that was last set going, and the clock times between which it runs.
    step: v.number(),
    runsFrom: finiteField,
    endsAt: finiteField,
    touchedAt: finiteField,
    paused: v.boolean(),
  }),
  v.check(({ steps, step, mainStep }) => step in steps && mainStep in steps),
);

export const TIMER_DATA = {
  collections: {
    processes: {
      words: ["process", "processes"],
      naming: "each",
      record: v.looseObject({
        id: idField,
        name: v.string(),
        // The one step with no time is the development, whose time differs from film to film.
        steps: v.pipe(
          v.array(v.looseObject({ ...STEP_FIELDS, seconds: v.nullish(stepTime) })),
          v.maxLength(MAX_STEPS),
          v.check((steps) => steps.filter(({ seconds }) => !seconds).length === 1),
        ),
        presoakS: v.nullish(stepTime),
        pauseS: pauseTime,
        drainS: drainTime,
      }),
    },
  },
  phone: { timer: v.nullish(runningTimer, null) },
  tools: {
    timer: {
      exposure: typedField(),
      develop: typedField(),
      processId: v.nullish(v.string(), null),
      // Chosen beside the steps, over what the process says.
      choices: v.optional(v.object({ presoakS: v.nullish(stepTime), pauseS: pauseTime }), {}),
      dimRed: v.optional(v.boolean(), false),
    },
  },
};

export const storedTimer = (state) => state.phone.timer;

export const setTimer = (timer) => editPhone({ timer });

/** Applies one of countdown.js's moves to the timer, if there still is one. */
export const moveTimer = (move, now) => editPhone(({ timer }) => ({ timer: timer && move(timer, now) }));
