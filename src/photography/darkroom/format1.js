import * as v from "valibot";
import { leave, together } from "#utils/changes";
import { plainNumberText } from "#utils/numbers";
import { rangeField } from "#utils/storedFields";
import { clockText } from "#utils/timeText";
import { mixTexts } from "./dilution";
import { BASE_TIME_LIMITS } from "./inputs";
import { DILUTIONS } from "./readyDilutions";
import { DILUTION_FIELDS, STEP_FIELDS, volumeField } from "./records";

export const MOVED = {
  lastMix: v.looseObject({ ...DILUTION_FIELDS, totalMl: volumeField, sourceId: v.nullish(v.string()) }),
  lastDevProfileName: v.string(),
  lastDevStep: v.looseObject(STEP_FIELDS),
  lastBaseTimeS: rangeField(BASE_TIME_LIMITS),
};

function mixLeft({ sourceId = null, ...mix }) {
  const ready = DILUTIONS.find(({ developer, partA, water }) => `${developer} ${partA}+${water}` === sourceId);
  return { ...mixTexts(mix), sourceId: ready?.id ?? sourceId };
}

const baseText = (seconds) => (Number.isInteger(seconds) ? clockText(seconds) : `${plainNumberText(seconds)} s`);

export const migration =
  ({ lastMix, lastDevProfileName, lastDevStep, lastBaseTimeS }) =>
  (state) =>
    together(
      leave("mix", lastMix ? mixLeft(lastMix) : {}),
      leave("adjust", {
        profileId: state.devProfiles.find(({ name }) => name === lastDevProfileName)?.id,
        step: lastDevStep,
        base: lastBaseTimeS ? baseText(lastBaseTimeS) : null,
      }),
    )(state);
