import { useState } from "react";
import { useCamera } from "#hooks/useCamera";
import { useStageSize } from "#hooks/useStageSize";
import { wholePicture } from "#photography/framing/fields";
import { clamp } from "#utils/numbers";

const GAP = { starting: 0.5, min: 0.1, max: 0.98 };

// The picture's whole width across the stage, except that a plain preview can only be shown whole.
const sourceOf = ({ aspect, plain }, stage) =>
  plain ? wholePicture(aspect, stage) : { width: 1, height: (aspect * stage.height) / stage.width };

/**
 * One rear camera's picture, with two lines over it. They lie a `gap` of the stage's width apart, which is a `share` of
 * the picture's width only once they have been moved on this very picture.
 */
export function useSighting() {
  const camera = useCamera();
  const [stage, measureStage] = useStageSize();
  const [cameraId, chooseCamera] = useState("main");
  const [gaps, setGaps] = useState({});

  const optic = camera.cameras.find(({ id }) => id === cameraId) ?? camera.cameras[0];
  const source = stage && sourceOf(camera, stage);
  const picture = `${optic.id} ${camera.aspect} ${camera.plain}`;
  const movedGap = gaps[picture];
  return {
    camera,
    optic,
    chooseCamera,
    stage,
    measureStage,
    source,
    gap: movedGap ?? GAP.starting,
    share: camera.ready && movedGap ? movedGap * source.width : null,
    moveLines: (gap) => setGaps({ ...gaps, [picture]: clamp(gap, GAP.min, GAP.max) }),
  };
}
