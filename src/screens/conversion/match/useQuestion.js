import { useState } from "react";
import { useChosenGear, useGearOrDefault } from "#hooks/useChosenGear";
import { useResumed } from "#hooks/useResumed";
import { useApply } from "#hooks/useSaved";
import { UNKNOWN_FORMAT } from "#photography/gear/gates";
import { chooseBack } from "#photography/gear/lensChanges";
import { gearChoiceOf } from "#photography/optics/lensChoice";
import {
  choosingFrom,
  focalsAsked,
  likedInAddress,
  liking,
  OWN_FOCALS,
  questionInAddress,
  SMALL_FILM,
  withAdded,
} from "#photography/optics/matchQuestion";
import { backOf } from "#photography/optics/ownLenses";
import { paramText } from "#utils/addressParams";

/** What Match is asked, from the address or else the last visit, and every way to change it. */
export function useQuestion(address) {
  const apply = useApply();
  const [left, edit] = useResumed("match", (before) => questionInAddress(address, before));
  const [refusal, setRefusal] = useState(() => likedInAddress(address).error);
  const { gate: to, set: toSet } = useGearOrDefault(left.to, address);
  const { gate: inUse, set: fromSet } = useChosenGear(left.from);
  // Between two backs of one set, To's is the one on the camera.
  const betweenBacks = Boolean(fromSet) && fromSet.id === toSet?.id;
  const kept = (betweenBacks && backOf(fromSet, left.from)) || inUse;
  const from = kept ?? (left.from && left.from.formatId === paramText(address?.from) ? null : SMALL_FILM);
  // Lengths that were liked on a format that has gone mean nothing on 35 mm.
  const { liked, added } = kept ? left : OWN_FOCALS;
  const focals = from ? focalsAsked(liked, added, from, fromSet) : { liked: [], offered: [] };

  function like(change, typedMm) {
    edit((fields) => {
      const before = kept ? fields : OWN_FOCALS;
      const next = liking(change(focalsAsked(before.liked, before.added, from, fromSet).liked));
      setRefusal(next.error);
      const chips = typedMm ? withAdded(before.added, typedMm) : before.added;
      return next.error ? {} : { from: gearChoiceOf(from), liked: next.liked, added: chips };
    });
  }

  return {
    ...focals,
    from,
    fromSet,
    to,
    toSet,
    error: from && to ? refusal : UNKNOWN_FORMAT,
    chooseFrom(gate) {
      setRefusal(undefined);
      // Where the link's format was unknown, its focal lengths are for the one that is chosen instead.
      edit(from ? choosingFrom(kept, gate) : { from: gearChoiceOf(gate) });
    },
    chooseFromBack(formatId) {
      edit({ from: { ...gearChoiceOf(from), formatId } });
      if (!betweenBacks) apply(chooseBack(from.setId, formatId));
    },
    chooseTo: (gate) => edit({ to: gearChoiceOf(gate), ...(kept && { from: gearChoiceOf(kept) }) }),
    toggle: ({ focalMm }) =>
      like((before) => (before.includes(focalMm) ? before.filter((other) => other !== focalMm) : [...before, focalMm])),
    add: ({ focalMm }) => like((before) => [...before, focalMm], focalMm),
  };
}
