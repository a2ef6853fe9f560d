import { useEffect, useRef, useState } from "react";
import { useInForeground } from "#hooks/useInForeground";
import { useDevices } from "#hooks/useServices";
import { turnedPoint } from "#photography/framing/frames";
import { CENTRED, dragged, movementInAddress } from "#photography/framing/movement";
import { sameData } from "#utils/changes";

// Long enough to pocket the phone and set the standard. After that it is another scene.
const SAME_SCENE_MS = 5 * 60 * 1000;

/** The lens's rise and shift. They are never stored, and another format or set starts centred. */
export function useMovement(params, { gate, set }) {
  const { clock } = useDevices();
  const [{ movement, problem }, setState] = useState(() => movementInAddress(params, gate));
  const move = (next) => setState((state) => (sameData(state, { movement: next }) ? state : { movement: next }));
  const dragStart = useRef(null);

  const camera = `${set?.id} ${gate.formatId}`;
  const [movedCamera, setMovedCamera] = useState(camera);
  if (camera !== movedCamera) {
    setMovedCamera(camera);
    setState({ movement: CENTRED });
  }

  const inForeground = useInForeground();
  useEffect(() => {
    if (inForeground) return undefined;
    const leftAt = clock.now();
    return () => {
      if (clock.now() - leftAt > SAME_SCENE_MS) setState({ movement: CENTRED });
    };
  }, [inForeground, clock]);

  return {
    movement,
    problem,
    move,
    // The picture draws back to keep the frame in sight, so a drag keeps to the scale at which it began.
    dragAt: (pointsPerMm, turns) => ({
      start() {
        dragStart.current = { from: movement, scale: pointsPerMm };
      },
      move({ x, y }) {
        if (!dragStart.current) return;
        const { from, scale } = dragStart.current;
        move(dragged(from, turnedPoint({ x: x / scale, y: y / scale }, -turns), gate));
      },
      end(completed) {
        if (dragStart.current && !completed) move(dragStart.current.from);
        dragStart.current = null;
      },
    }),
  };
}
