import { useEffect, useState } from "react";
import { useApply, useSaved } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { sameDilution } from "#photography/darkroom/dilution";
import { readPart, readVolume, readWater } from "#photography/darkroom/inputs";
import { DILUTIONS } from "#photography/darkroom/readyDilutions";
import { paramText } from "#utils/addressParams";
import { addRecords, editRecord, editSettings, newId } from "#utils/changes";
import { plainNumberText } from "#utils/numbers";

const READERS = {
  totalMl: readVolume,
  partA: (text) => readPart(text, "Part A"),
  partB: (text) => readPart(text, "Part B"),
  water: readWater,
};

// It has no part B, which a newcomer typing 1+31 over it would leave in by mistake.
const FIRST_DILUTION = DILUTIONS.find(({ id }) => id === "Rodinal 1+50");

const partsOf = ({ partA, partB, water }) => ({ partA, partB, water });

// A draft holds typed text or a filled-in number for each field, and its `source`: the ready dilution or the recipe
// that filled it, as that was then.
function startingDraft(params, { settings: { lastMix }, recipes }) {
  const last = lastMix ?? { ...FIRST_DILUTION, totalMl: 500, sourceId: FIRST_DILUTION.id };
  const totalMl = paramText(params?.volume) ?? last.totalMl;
  const linked = { partA: paramText(params?.a), partB: paramText(params?.b), water: paramText(params?.water) };
  if (Object.values(linked).some((text) => text !== undefined)) return { totalMl, ...linked };
  return { totalMl, ...partsOf(last), source: [...recipes, ...DILUTIONS].find(({ id }) => id === last.sourceId) };
}

function readDraft(draft) {
  const fields = {};
  const mix = {};
  for (const [name, read] of Object.entries(READERS)) {
    const entry = draft[name] ?? "";
    const field =
      typeof entry === "number" ? { text: plainNumberText(entry), value: entry } : { text: entry, ...read(entry) };
    fields[name] = { ...field, valid: field.value !== undefined || (name === "partB" && !field.error) };
    mix[name] = field.value ?? null;
  }
  return { fields, mix: Object.values(fields).every(({ valid }) => valid) ? mix : null };
}

/** The mix being made: from the address, else the last visit. `mix` is null until all its `fields` are valid. */
export function useMix(params) {
  const { saved } = useServices();
  const apply = useApply();
  const [draft, setDraft] = useState(() => startingDraft(params, saved.getState()));
  const { fields, mix } = readDraft(draft);
  const { source } = draft;
  const { partA, partB, water } = fields;
  const unchanged =
    source && partB.valid && sameDilution(source, { partA: partA.value, partB: partB.value, water: water.value });
  const recipeName = useSaved((state) => state.recipes.find(({ id }) => id === source?.id)?.name);
  const fromRecipe = recipeName !== undefined;

  useEffect(() => {
    if (mix) apply(editSettings({ lastMix: { ...mix, sourceId: source?.id } }));
  }, [apply, mix, source]);

  // A recipe follows the volume in use. Once the parts change, that volume was for another mix, so it gets its own back.
  const lastVolumeMl = unchanged && mix ? mix.totalMl : source?.lastVolumeMl;
  useEffect(() => {
    if (fromRecipe) apply(editRecord("recipes", source.id, { lastVolumeMl }));
  }, [apply, fromRecipe, source, lastVolumeMl]);

  const fill = (chosen) =>
    setDraft(({ totalMl }) => ({ totalMl: chosen.lastVolumeMl ?? totalMl, ...partsOf(chosen), source: chosen }));

  return {
    fields,
    mix,
    recipe: unchanged && fromRecipe ? { id: source.id, name: recipeName } : null,
    dilution: unchanged && DILUTIONS.includes(source) ? source : null,
    fill,
    enter: (name, entry) => setDraft((before) => ({ ...before, [name]: entry })),
    saveAs(name) {
      const recipe = { id: newId(), name, ...partsOf(mix), lastVolumeMl: mix.totalMl };
      if (fromRecipe) apply(editRecord("recipes", source.id, { lastVolumeMl: source.lastVolumeMl }));
      apply(addRecords("recipes", recipe));
      fill(recipe);
    },
  };
}
