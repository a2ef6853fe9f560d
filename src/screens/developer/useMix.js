import { useBatch } from "#hooks/useBatch";
import { useResumed } from "#hooks/useResumed";
import { useApply, useSaved } from "#hooks/useSaved";
import { partTexts, sameDilution } from "#photography/darkroom/dilution";
import { checkLoad, readLoad } from "#photography/darkroom/filmLoad";
import { DILUTIONS } from "#photography/darkroom/readyDilutions";
import { readParts, spreadParts, withTypedPart } from "#photography/darkroom/typedParts";
import { readTotal, readVolume } from "#photography/darkroom/volumes";
import { paramText } from "#utils/addressParams";
import { leave } from "#utils/changes";
import { roundTo } from "#utils/numbers";

// An address gives millilitres, whatever unit the field was left in.
function totalInAddress(text, unit) {
  const { value } = readVolume(text);
  return value && unit !== "ml" ? { total: { ml: value } } : { total: { text }, unit: "ml" };
}

function onOpening(left, { volume, a, b, water, load, size } = {}) {
  const parts = { partA: paramText(a ?? ""), partB: paramText(b ?? ""), water: paramText(water ?? "") };
  return {
    ...((a ?? b ?? water) == null ? spreadParts(left) : { ...spreadParts(parts), sourceId: null }),
    ...(volume != null && totalInAddress(paramText(volume), left.unit)),
    ...(load != null && { load: paramText(load) }),
    ...(size != null && { size: paramText(size) }),
  };
}

function mixerOf(left, recalled, batch) {
  const parts = readParts(left);
  const total = readTotal(left);
  const typed = Object.values(parts).every(({ valid }) => valid) && {
    partA: parts.partA.value,
    partB: parts.partB.value ?? null,
    water: parts.water.value,
  };
  const ifUnchanged = (source) => (source && typed && sameDilution(source, typed) ? source : null);
  const mix = typed && total.value ? { ...typed, totalMl: total.value } : null;
  const recipe = ifUnchanged(recalled);
  const origin = DILUTIONS.find(({ id }) => id === (recalled?.catalogueId ?? left.sourceId));
  const dilution = ifUnchanged(origin);
  const chemical = recipe || dilution ? origin : undefined;
  const load = readLoad(left.load, left.size);
  return {
    parts,
    total,
    mix,
    recipe,
    dilution,
    load,
    batch,
    isLaterBath: Boolean(chemical?.afterDeveloper),
    loadCheck: checkLoad(mix, chemical?.developer, (batch ?? load).area),
    outdated: mix && recalled && (!recipe || roundTo(mix.totalMl - recalled.lastVolumeMl, 6) !== 0) ? recalled : null,
  };
}

/**
 * The mix being made: from the address, else the last visit. `mix` is null until its `parts` and `total` are valid.
 * `recipe` and `dilution` name it while it has their parts, and `outdated` is the recalled recipe once it differs.
 * A `batch` from Sheets stands in for the typed `load`, which it leaves as it was.
 */
export function useMix(params) {
  const [left] = useResumed("mix", (before) => onOpening(before, params));
  const recalled = useSaved((state) => state.recipes.find(({ id }) => id === left.sourceId));
  const batch = useBatch(params);
  return mixerOf(left, recalled, batch);
}

/** What the controls do to the mix. None of it changes a recipe. */
export function useMixEdits() {
  const apply = useApply();
  const edit = (fields) => apply(leave("mix", fields));
  return {
    fillFrom: ({ id, lastVolumeMl: ml, ...parts }) =>
      edit({ ...partTexts(parts), ...(ml && { total: { ml } }), sourceId: id }),
    fillTotal: (ml) => edit({ total: { ml } }),
    typeTotal: (text, system) => edit({ total: { text }, ...(system && { system }) }),
    chooseUnit: ({ id, system }) => edit({ unit: id, ...(system && { system }) }),
    typeLoad: (load) => edit({ load }),
    chooseSize: ({ id }) => edit({ size: id }),
    typePart: (part, text) => edit((left) => withTypedPart(left, part, text)),
    leavePart: () => edit(spreadParts),
  };
}
