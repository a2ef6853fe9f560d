import { useState } from "react";
import { useDefaultGate, useGate } from "#hooks/useGate";
import { useLensSets } from "#hooks/useLensSets";
import { useApply } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { chosenFocal, nextFormatId, openingChoice, ownSet } from "#photography/framing/choice";
import { choiceOf } from "#photography/gear/gates";
import { LENGTH_LIMITS } from "#photography/gear/lengths";
import { cropFactor, normalFocal } from "#photography/optics/conversion";
import { nextFocal, settledFocal } from "#photography/optics/lensFocals";
import { usualFocalsFor } from "#photography/optics/usualFocals";
import { editSettings, leave, together } from "#utils/changes";
import { clamp } from "#utils/numbers";

// The 35 mm equivalents between which a pinch moves.
const PINCH_RANGE = [10, 800];

function pinched(focalMm, scale, gate) {
  const [shortest, longest] = PINCH_RANGE.map((mm) =>
    clamp(mm / cropFactor(gate), LENGTH_LIMITS.min, LENGTH_LIMITS.max),
  );
  return clamp(focalMm * scale, Math.min(focalMm, shortest), Math.max(focalMm, longest));
}

const usualLenses = (gate) =>
  [...new Set([...usualFocalsFor(gate), normalFocal(gate)])]
    .filter((focalMm) => focalMm <= LENGTH_LIMITS.max)
    .sort((a, b) => a - b)
    .map((focalMm) => ({ focalMm }));

/** The format, lens set and focal length being looked through, and every way to change them. No set is ever edited. */
export function useFraming(params) {
  const { saved, devices } = useServices();
  const apply = useApply();
  const sets = useLensSets();
  const defaultGate = useDefaultGate();
  const [made, setChoice] = useState(() => openingChoice(params, sets, saved.getState()));
  const [pinchScale, setPinchScale] = useState(null);

  const filled = sets.filter((each) => each.gate && each.lenses.length);
  const added = made.filledBefore && filled.find(({ id }) => !made.filledBefore.includes(id));
  const choice = added ? { ...choiceOf(added), setId: added.id } : made;
  const gate = useGate(choice) ?? ownSet(sets, defaultGate)?.gate ?? defaultGate;
  const chosenSet = sets.find(({ id }) => id === choice.setId);
  const set = chosenSet?.lenses.length || chosenSet?.formatId === gate.formatId ? chosenSet : ownSet(sets, gate);
  const owned = set?.lenses ?? [];
  const lenses = owned.length ? owned : usualLenses(gate);
  const focal = chosenFocal(choice, owned, gate);
  const exactMm = pinchScale ? pinched(focal.focalMm, pinchScale, gate) : focal.focalMm;

  function choose(nextGate, nextSet, { focalMm, lensId } = {}) {
    const framing = { ...choiceOf(nextGate), focalMm: focalMm && Math.min(focalMm, LENGTH_LIMITS.max), lensId };
    setChoice({ ...framing, setId: nextSet?.id });
    apply(together(leave("viewfinder", { framing }), editSettings({ lastLensSetId: nextSet?.id ?? null })));
  }

  function chooseGate(nextGate, own = ownSet(sets, nextGate)) {
    if (own && own !== set) choose(nextGate, own);
    else choose(nextGate, set, owned.length ? focal : undefined);
  }

  return {
    gate,
    set,
    hasSets: sets.some((each) => each.gate),
    lenses,
    ownsLenses: owned.length > 0,
    lens: pinchScale ? undefined : owned.find(({ id }) => id === focal.lensId),
    // The picture follows a pinch exactly, and the label in whole millimetres.
    exactMm,
    focalMm: pinchScale ? Math.round(exactMm) : exactMm,
    problem: choice.problem,
    chooseGate,
    chooseSet: (nextSet) => choose(nextSet.gate, nextSet),
    chooseFocal: (next) => choose(gate, set, next),
    nextLens: () => choose(gate, set, nextFocal(lenses, focal)),
    nextFormat() {
      const format = { formatId: nextFormatId(gate.formatId, sets, saved.getState().customFormats) };
      const own = set?.formatId === format.formatId ? set : ownSet(sets, format);
      chooseGate(own?.gate ?? format, own);
    },
    // Whichever set gets its first lens next takes over, whatever its format.
    expectLenses: () => setChoice({ ...choice, filledBefore: filled.map(({ id }) => id) }),
    pinch: setPinchScale,
    endPinch(scale) {
      const settled = settledFocal(owned, pinched(focal.focalMm, scale, gate));
      if (settled.lensId) devices.haptics.light();
      setPinchScale(null);
      choose(gate, set, settled);
    },
  };
}
