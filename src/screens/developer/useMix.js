import { useResumed } from "#hooks/useResumed";
import { useApply, useSaved } from "#hooks/useSaved";
import { mixTexts, sameDilution } from "#photography/darkroom/dilution";
import { readPart, readVolume, readWater } from "#photography/darkroom/inputs";
import { DILUTIONS } from "#photography/darkroom/readyDilutions";
import { partsOf } from "#photography/darkroom/records";
import { paramText } from "#utils/addressParams";
import { addRecords, editRecord, leave, newId, together } from "#utils/changes";

const READERS = {
  totalMl: readVolume,
  partA: (text) => readPart(text, "Part A"),
  partB: (text) => readPart(text, "Part B"),
  water: readWater,
};

function inAddress({ volume, a, b, water } = {}) {
  const parts = { partA: paramText(a ?? ""), partB: paramText(b ?? ""), water: paramText(water ?? "") };
  return {
    ...(volume != null && { totalMl: paramText(volume) }),
    ...((a ?? b ?? water) != null && { ...parts, sourceId: null }),
  };
}

function readMix(left) {
  const fields = {};
  const mix = {};
  for (const [name, read] of Object.entries(READERS)) {
    const field = { text: left[name], ...read(left[name]) };
    fields[name] = { ...field, valid: field.value !== undefined || (name === "partB" && !field.error) };
    mix[name] = field.value ?? null;
  }
  return { fields, mix: Object.values(fields).every(({ valid }) => valid) ? mix : null };
}

/** The mix being made: from the address, else the last visit. `mix` is null until all its `fields` are valid. */
export function useMix(params) {
  const apply = useApply();
  const [left, edit] = useResumed("mix", () => inAddress(params));
  const { sourceId } = left;
  const recalled = useSaved((state) => state.recipes.find(({ id }) => id === sourceId));
  const { fields, mix } = readMix(left);
  const { partA, partB, water } = fields;
  const source = recalled ?? DILUTIONS.find(({ id }) => id === sourceId);
  const unchanged =
    source && partB.valid && sameDilution(source, { partA: partA.value, partB: partB.value, water: water.value });
  const dilution = unchanged && !recalled ? source : null;
  const figures = mix && { ...partsOf(mix), lastVolumeMl: mix.totalMl };

  return {
    fields,
    mix,
    dilution,
    recipe: unchanged ? recalled : null,
    outdated: mix && recalled && (!unchanged || mix.totalMl !== recalled.lastVolumeMl) ? recalled : null,
    fill: (chosen) => edit({ ...mixTexts({ ...chosen, totalMl: chosen.lastVolumeMl }), sourceId: chosen.id }),
    enter: (name, text) => edit({ [name]: String(text) }),
    update: () => apply(editRecord("recipes", sourceId, figures), "Recipe updated"),
    saveAs(name) {
      const recipe = { id: newId(), name, ...figures, catalogueId: dilution?.id };
      apply(together(addRecords("recipes", recipe), leave("mix", { sourceId: recipe.id })), "Recipe saved");
    },
  };
}
