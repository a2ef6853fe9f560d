import * as v from "valibot";
import { leave, together } from "#utils/changes";
import { rangeField } from "#utils/storedFields";
import { partTexts } from "./dilution";
import { DILUTIONS } from "./readyDilutions";
import { BASE_TIME_LIMITS, DILUTION_FIELDS, STEP_FIELDS, volumeField } from "./records";
import { timeFieldText } from "./words";

export const MOVED = {
  lastMix: v.looseObject({ ...DILUTION_FIELDS, totalMl: volumeField, sourceId: v.nullish(v.string()) }),
  lastDevProfileName: v.string(),
  lastDevStep: v.looseObject(STEP_FIELDS),
  lastBaseTimeS: rangeField(BASE_TIME_LIMITS),
};

function mixLeft({ sourceId = null, ...mix }) {
  const ready = DILUTIONS.find(({ developer, partA, water }) => `${developer} ${partA}+${water}` === sourceId);
  return { ...partTexts(mix), total: { ml: mix.totalMl }, sourceId: ready?.id ?? sourceId };
}

export const migration =
  ({ lastMix, lastDevProfileName, lastDevStep, lastBaseTimeS }) =>
  (state) =>
    together(
      leave("mix", lastMix ? mixLeft(lastMix) : {}),
      leave("adjust", {
        profileId: state.devProfiles.find(({ name }) => name === lastDevProfileName)?.id,
        step: lastDevStep,
        base: lastBaseTimeS ? { text: timeFieldText(lastBaseTimeS) } : null,
      }),
    )(state);
