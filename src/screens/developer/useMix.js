import { useResumed } from "#hooks/useResumed";
import { useApply, useSaved } from "#hooks/useSaved";
import { partTexts, sameDilution } from "#photography/darkroom/dilution";
import { DILUTIONS } from "#photography/darkroom/readyDilutions";
import { readParts, spreadParts, withTypedPart } from "#photography/darkroom/typedParts";
import { readTotal } from "#photography/darkroom/volumes";
import { paramText } from "#utils/addressParams";
import { leave } from "#utils/changes";

function onOpening(left, { volume, a, b, water } = {}) {
  const parts = { partA: paramText(a ?? ""), partB: paramText(b ?? ""), water: paramText(water ?? "") };
  return {
    ...((a ?? b ?? water) == null ? spreadParts(left) : { ...spreadParts(parts), sourceId: null }),
    ...(volume != null && { total: { text: paramText(volume) } }),
  };
}

function mixerOf(left, recalled) {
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
  return {
    parts,
    total,
    mix,
    recipe,
    dilution: ifUnchanged(DILUTIONS.find(({ id }) => id === (recalled?.catalogueId ?? left.sourceId))),
    outdated: mix && recalled && (!recipe || mix.totalMl !== recalled.lastVolumeMl) ? recalled : null,
  };
}

/**
 * The mix being made: from the address, else the last visit. `mix` is null until its `parts` and `total` are valid.
 * `recipe` and `dilution` name it while it has their parts, and `outdated` is the recalled recipe once it differs.
 */
export function useMix(params) {
  const [left] = useResumed("mix", (before) => onOpening(before, params));
  const recalled = useSaved((state) => state.recipes.find(({ id }) => id === left.sourceId));
  return mixerOf(left, recalled);
}

/** What the controls do to the mix. None of it changes a recipe. */
export function useMixEdits() {
  const apply = useApply();
  const edit = (fields) => apply(leave("mix", fields));
  return {
    fillFrom: ({ id, lastVolumeMl: ml, ...parts }) =>
      edit({ ...partTexts(parts), ...(ml && { total: { ml } }), sourceId: id }),
    fillTotal: (ml) => edit({ total: { ml } }),
    typeTotal: (text) => edit({ total: { text } }),
    typePart: (part, text) => edit((left) => withTypedPart(left, part, text)),
    leavePart: () => edit(spreadParts),
  };
}
