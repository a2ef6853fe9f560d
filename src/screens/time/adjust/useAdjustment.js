import { useRef } from "react";
import { useResumed } from "#hooks/useResumed";
import { useServices } from "#hooks/useServices";
import { chooseDevProfile } from "#photography/darkroom/devProfiles";
import { stepChoice } from "#photography/darkroom/nSteps";
import { answerOf } from "#photography/darkroom/timeKeys";
import { paramText } from "#utils/addressParams";
import { leave, leftIn, together } from "#utils/changes";

export const hasAdjustment = ({ base } = {}) => base != null;

const inAddress = ({ base } = {}) => base != null && { base: { text: paramText(base) } };

/** Where N adjust was `left`, and its choices. What was given in this visit is never replaced unasked; older things are. */
export function useAdjustment(params) {
  const { saved } = useServices();
  const [left, edit] = useResumed("adjust", () => inAddress(params));
  const givenBase = useRef(params?.base == null ? null : "typed");
  const givenStep = useRef(false);

  function typeBase(text) {
    givenBase.current = "typed";
    edit({ base: { text } });
  }

  function takeAnswer() {
    const seconds = answerOf(leftIn(saved.getState(), "calculator"));
    if (!seconds) return;
    givenBase.current = "calculated";
    edit({ base: { seconds } });
  }

  /** On coming from the calculator. An earlier visit's answer only fills a gap. */
  function receiveAnswer(isNew) {
    if (isNew ? givenBase.current !== "typed" : !leftIn(saved.getState(), "adjust").base) takeAnswer();
  }

  function chooseStep(step) {
    givenStep.current = true;
    edit({ step: stepChoice(step) });
  }

  const chooseProfile = ({ name }, fields = {}) =>
    saved.apply(together(chooseDevProfile(name), leave("adjust", fields)));

  /** A profile that is made here is about to be applied, with its own step unless one has just been chosen. */
  const startProfile = (profile) => chooseProfile(profile, givenStep.current ? {} : { step: null });

  return { left, typeBase, takeAnswer, receiveAnswer, chooseStep, chooseProfile, startProfile };
}
