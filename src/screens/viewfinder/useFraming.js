import { useEffect, useState } from "react";
import { useDefaultGate } from "#hooks/useGate";
import { useLensSets } from "#hooks/useLensSets";
import { useResumed } from "#hooks/useResumed";
import { useApply, useSaved, useSetting } from "#hooks/useSaved";
import { useDevices } from "#hooks/useServices";
import {
  askedIn,
  followed,
  framingOf,
  lookAtGate,
  lookAtNextFormat,
  lookThrough,
  openingFraming,
  settleOn,
  viewOf,
} from "#photography/framing/choice";
import { LENGTH_LIMITS } from "#photography/gear/lengths";
import { cropFactor, normalFocal } from "#photography/optics/conversion";
import { nextFocal, settledFocal } from "#photography/optics/lensFocals";
import { usualFocalsFor } from "#photography/optics/usualFocals";
import { leave } from "#utils/changes";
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

const filledIds = (sets) => sets.filter(({ lenses }) => lenses.length).map(({ id }) => id);

function useOwned() {
  const sets = useLensSets();
  const customFormats = useSaved((state) => state.customFormats);
  const defaultGate = useDefaultGate();
  const [lastLensSetId] = useSetting("lastLensSetId");
  return { sets: sets.filter(({ gate }) => gate), customFormats, defaultGate, lastLensSetId };
}

function useView(asked, owned) {
  const apply = useApply();
  const [{ framing: left }] = useResumed("viewfinder", (before) => ({
    framing: openingFraming(asked, before.framing, owned),
  }));
  const framing = followed(left, owned.sets);
  const view = viewOf(framing, owned);
  useEffect(() => {
    if (framing !== left) apply(settleOn(framing));
  }, [apply, framing, left]);
  return [view, framing];
}

/** The format, lens set and focal length being looked through, and every way to change them. No set is ever edited. */
export function useFraming(params) {
  const { haptics } = useDevices();
  const apply = useApply();
  const owned = useOwned();
  const [asked, setAsked] = useState(() => askedIn(params, owned));
  const [view, framing] = useView(asked, owned);
  const [pinchScale, setPinchScale] = useState(null);

  const { gate, set, focal } = view;
  const ownsLenses = Boolean(set?.lenses.length);
  const lenses = ownsLenses ? set.lenses : usualLenses(gate);
  const exactMm = pinchScale ? pinched(focal.focalMm, pinchScale, gate) : focal.focalMm;

  function choose(change) {
    setAsked(null);
    apply(change);
  }

  const keep = (next) => choose(leave("viewfinder", { framing: next }));
  const chooseFocal = (next) => keep(framingOf({ gate, set, focal: next }));

  return {
    gate,
    set,
    hasSets: owned.sets.length > 0,
    lenses,
    ownsLenses,
    lens: pinchScale ? undefined : set?.lenses.find(({ id }) => id === focal.lensId),
    // The picture follows a pinch exactly, and the label in whole millimetres.
    exactMm,
    focalMm: pinchScale ? Math.round(exactMm) : exactMm,
    problem: asked?.problem,
    chooseGate: (next) => choose(lookAtGate(next, view, owned)),
    chooseSet: (next) => choose(lookThrough({ gate: next.gate, set: next })),
    chooseFocal,
    nextLens: () => chooseFocal(nextFocal(lenses, focal)),
    nextFormat: () => choose(lookAtNextFormat(view, framing?.firstBack, owned)),
    expectLenses: () => keep({ ...framingOf({ gate, set, focal: framing }), filledBefore: filledIds(owned.sets) }),
    pinch: setPinchScale,
    endPinch(scale) {
      const settled = settledFocal(set?.lenses ?? [], pinched(focal.focalMm, scale, gate));
      if (settled.lensId) haptics.light();
      setPinchScale(null);
      chooseFocal(settled);
    },
  };
}
