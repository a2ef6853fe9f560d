import { useDeferredValue } from "react";
import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { useLensSets } from "#hooks/useLensSets";
import { useResumedField } from "#hooks/useResumed";
import { useApply } from "#hooks/useSaved";
import { bestCamera, camerasFor, matchesOn, stockOf, tickedIn } from "#photography/optics/kit";
import { gearKey, ticksFor } from "#photography/optics/matchQuestion";
import { leave } from "#utils/changes";

// Hooks of their own, so that a chip judges no lens again, and a tick ranks none.

function useTicks(from, to) {
  const [left] = useResumedField("match", "ticks");
  return ticksFor(left, from, to);
}

function useStock(gate, sets) {
  const listed = useCatalogueLenses(gate);
  return listed && stockOf(gate, listed, sets);
}

function useMatches(asked, cameraKey) {
  // Switching a back changes the sets too, and the exact figures must not wait for the ranking.
  const sets = useDeferredValue(useLensSets());
  const catalogue = useCatalogueLenses(asked.to);
  const cameras = catalogue ? camerasFor(asked.to, catalogue, sets) : [];
  const gate = cameras.find((each) => gearKey(each) === cameraKey) ?? bestCamera(cameras, catalogue, sets, asked);
  const stock = useStock(gate, sets);
  return { sets, cameras, gate, stock, matches: stock ? matchesOn(stock, asked) : [] };
}

/**
 * The kit that answers what is asked: the `gate` that it is for, out of several `cameras`, and the `matches` with the
 * lens `ticked` for each. There are none while the catalogue loads.
 */
export function useKit(asked) {
  const apply = useApply();
  const { from, to } = asked;
  const { question, cameraKey, lensIds } = useTicks(from, to);
  const { sets, cameras, gate, stock, matches } = useMatches(asked, cameraKey);

  // A tick also settles the camera, which would otherwise change with the liked lengths.
  const tick = (likedMm, lensId) =>
    apply(
      leave("match", ({ ticks }) => {
        const before = ticksFor(ticks, from, to);
        return { ticks: { ...before, cameraKey: gearKey(gate), lensIds: { ...before.lensIds, [likedMm]: lensId } } };
      }),
    );

  function chooseCamera(next) {
    apply(leave("match", { ticks: { question, cameraKey: gearKey(next), lensIds: next === gate ? lensIds : {} } }));
  }

  return {
    sets,
    cameras,
    gate,
    matches,
    ticked: matches.map((match) => tickedIn(match, lensIds, stock)),
    tick,
    chooseCamera,
  };
}
