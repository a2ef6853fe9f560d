import { useOptic } from "#hooks/useOptic";
import { useResumedField } from "#hooks/useResumed";
import { cameraField, fillOf, filmField, framedShare, stageLayout, turned } from "#photography/framing/fields";

/** Which optic frames a lens, the `share` of its picture that a photo keeps, and the same frame's `layout` on a stage. */
export function useFramePlan({ gate, exactMm }, camera, stage) {
  const { cameras, aspect, turns, plain } = camera;
  const [portrait] = useResumedField("viewfinder", "portrait");
  const film = filmField(gate, exactMm, portrait !== (turns % 2 === 1));
  const { optic, running } = useOptic(film, camera);
  const fieldOf = ({ equivalentMm }) => cameraField(equivalentMm, aspect);
  const widest = fieldOf(cameras[0]);
  const overflows = { width: film.width > widest.width, height: film.height > widest.height };

  return {
    optic,
    running,
    share: framedShare(film, fieldOf(optic)),
    overflows,
    tooWide: overflows.width || overflows.height,
    fitsTurned: fillOf(turned(film), widest) <= 1,
    layout: stage && stageLayout({ film, running: fieldOf(running), widest, stage, magnified: !plain }),
  };
}
