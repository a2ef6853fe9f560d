import { useOptic } from "#hooks/useOptic";
import { useResumedField } from "#hooks/useResumed";
import { cameraField, fillOf, turned } from "#photography/framing/fields";
import { filmOf, framedShare, frameOf, onStage, partSeen, reachOf, stageLayout } from "#photography/framing/frames";
import { circleVerdict } from "#photography/framing/movement";
import { focalsOf } from "#photography/optics/lensFocals";

/** The frame of each of these lenses from wide to long, and of the `chosen` focal length, which may be none of theirs. */
function linesOf(lenses, chosen, film, turns) {
  const others = lenses
    .flatMap((lens) => focalsOf(lens).map(({ focalMm }) => ({ lens, focalMm })))
    .map((line) => ({ ...line, chosen: line.lens.id === chosen.lens?.id && line.focalMm === chosen.focalMm }));
  return [...others, ...(others.some((line) => line.chosen) ? [] : [{ ...chosen, chosen: true }])]
    .sort((a, b) => a.focalMm - b.focalMm)
    .map((line) => ({ ...line, frame: frameOf(film, line.focalMm, turns) }));
}

const drawn = (lines, layout) =>
  lines.map((line) => ({ ...line, box: onStage(line.frame, layout) })).filter(({ box }) => box.width && box.height);

/** Which optic frames a lens, the `share` of its picture that a photo keeps, and the `drawing` of it all on a stage. */
export function useFramePlan({ gate, lenses, lens, exactMm }, movement, camera, stage) {
  const { cameras, aspect, turns, plain } = camera;
  const [portrait] = useResumedField("viewfinder", "portrait");
  const [allLenses] = useResumedField("viewfinder", "allLenses");
  const film = filmOf(gate, portrait, movement);
  const frame = frameOf(film, exactMm, turns);
  const lines = allLenses ? linesOf(lenses, { lens, focalMm: exactMm }, film, turns) : [];
  const reach = reachOf([frame, ...lines.map((line) => line.frame)]);
  const { optic, running } = useOptic(reach, camera);
  const fieldOf = ({ equivalentMm }) => cameraField(equivalentMm, aspect);
  const widest = fieldOf(cameras[0]);
  const seen = partSeen(frame, widest, turns);
  const layout = stage && stageLayout({ reach, running: fieldOf(running), widest, stage, magnified: !plain });

  return {
    optic,
    running,
    share: framedShare(frame, fieldOf(optic)),
    seen,
    outOfSight: seen?.width === 0 || seen?.height === 0,
    fitsCentred: fillOf(frame, widest) <= 1,
    fitsTurned: fillOf(turned(reachOf([frame])), widest) <= 1,
    circle: circleVerdict(lens?.circleMm, film),
    drawing: layout && {
      source: layout.source,
      pointsPerMm: layout.scale / exactMm,
      box: onStage(frame, layout),
      lines: drawn(lines, layout),
    },
  };
}
