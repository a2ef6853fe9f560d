import { useRef, useState } from "react";
import { useResumed } from "#hooks/useResumed";
import { useServices } from "#hooks/useServices";
import { chooseDevProfile, recordInUse } from "#photography/darkroom/devProfiles";
import { readStep } from "#photography/darkroom/inputs";
import { stepChoice } from "#photography/darkroom/nSteps";
import { answerOf } from "#photography/darkroom/timeKeys";
import { paramText } from "#utils/addressParams";
import { leave, leftIn, together } from "#utils/changes";
import { dayStamp } from "#utils/timeText";

export const hasAdjustment = ({ base, n, temperature } = {}) => (base ?? n ?? temperature) != null;

const stepInAddress = ({ n } = {}) => readStep(paramText(n ?? ""));

function onOpening(params = {}, state, now) {
  const { base, temperature } = params;
  const { value: n } = stepInAddress(params);
  const isBatch = state.phone.batches.some(({ id }) => id === params.batch);
  return {
    // With no profile there are no steps on show, so an old choice could not be changed.
    ...(!recordInUse(state) && { step: null }),
    ...(n !== undefined && { step: stepChoice({ n }) }),
    ...(base != null && { base: { text: paramText(base) } }),
    // One group of sheets follows another at the same sink.
    ...(hasAdjustment(params) && !isBatch && { temperature: "" }),
    ...(temperature && { temperature: paramText(temperature), temperatureUnit: "°C", temperatureDay: dayStamp(now) }),
  };
}

/**
 * Where N adjust was `left`, and its `choices`. What was given in this visit is never replaced unasked; older things
 * are. `stepError` holds from an address with a bad step until one is chosen.
 */
export function useAdjustment(params) {
  const { saved, devices } = useServices();
  const [left, edit] = useResumed("adjust", (_, state) => onOpening(params, state, devices.clock.now()));
  const [stepError, setStepError] = useState(() => stepInAddress(params).error);
  const givenBase = useRef(params?.base == null ? null : "typed");
  const givenStep = useRef(params?.n != null);

  function giveBase(how, base) {
    givenBase.current = how;
    edit({ base });
  }

  function takeAnswer() {
    const seconds = answerOf(leftIn(saved.getState(), "calculator"));
    if (seconds) giveBase("calculated", { seconds });
  }

  function chooseProfile({ name, normalS }, fields) {
    const base = normalS && !givenBase.current ? { base: null } : {};
    saved.apply(together(chooseDevProfile(name), leave("adjust", { ...base, ...fields })));
  }

  const choices = {
    takeAnswer,
    chooseProfile,
    typeBase: (text) => giveBase("typed", { text }),
    takeNormalTime: () => giveBase("typed", null),

    /** On coming from the calculator. An earlier visit's answer only fills a gap. */
    receiveAnswer(isNew) {
      const state = saved.getState();
      const gap = !leftIn(state, "adjust").base && !recordInUse(state)?.normalS;
      if (isNew ? givenBase.current !== "typed" : gap) takeAnswer();
    },

    chooseStep(step) {
      givenStep.current = true;
      setStepError(undefined);
      edit({ step: stepChoice(step) });
    },

    /** A profile that is made here is about to be applied, with its own step unless one has just been chosen. */
    startProfile: (profile) => chooseProfile(profile, givenStep.current ? {} : { step: null }),
  };

  return { left, stepError, choices };
}
