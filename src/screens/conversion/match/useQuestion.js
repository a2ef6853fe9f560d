import { useState } from "react";
import { useChosenGear, useGearOrDefault } from "#hooks/useChosenGear";
import { useResumed } from "#hooks/useResumed";
import { FULL_FRAME } from "#photography/gear/formats";
import { gateOf } from "#photography/gear/gates";
import { gearChoiceOf } from "#photography/optics/lensChoice";
import {
  choosingFrom,
  focalsAsked,
  likedInAddress,
  liking,
  OWN_FOCALS,
  questionInAddress,
  ticksFor,
  withAdded,
} from "#photography/optics/matchQuestion";

const SMALL_FILM = gateOf({ formatId: FULL_FRAME.id });

/** What Match is asked, from the address or else the last visit, and every way to change it. */
export function useQuestion(address) {
  const [left, edit] = useResumed("match", (before) => questionInAddress(address, before));
  const [error, setError] = useState(() => likedInAddress(address).error);
  const { gate: to } = useGearOrDefault(left.to, address);
  const { gate: kept, set: fromSet } = useChosenGear(left.from);
  const from = kept ?? SMALL_FILM;
  // Lengths that were liked on a format that has gone mean nothing on 35 mm.
  const focalsIn = (fields) => focalsAsked(kept ? fields : OWN_FOCALS, from, fromSet);

  function like(change, addedMm) {
    edit((fields) => {
      const { liked, error: refusal } = liking(change(focalsIn(fields).liked));
      setError(refusal);
      const added = kept ? fields.added : [];
      return liked ? { from: gearChoiceOf(from), liked, added: addedMm ? withAdded(added, addedMm) : added } : {};
    });
  }

  function tick(systemId, likedMm, lensId) {
    edit((fields) => {
      const { question, lensIds } = ticksFor(fields.ticks, from, to);
      return { ticks: { question, systemId, lensIds: { ...lensIds, [likedMm]: lensId ?? null } } };
    });
  }

  return {
    ...focalsIn(left),
    from,
    fromSet,
    to,
    error,
    ticks: ticksFor(left.ticks, from, to),
    tick,
    chooseFrom: (gate) => edit(choosingFrom(kept, gate)),
    chooseTo: (gate) => edit({ to: gearChoiceOf(gate) }),
    toggle: ({ focalMm }) =>
      like((liked) => (liked.includes(focalMm) ? liked.filter((other) => other !== focalMm) : [...liked, focalMm])),
    add: ({ focalMm }) => like((liked) => [...liked, focalMm], focalMm),
  };
}
