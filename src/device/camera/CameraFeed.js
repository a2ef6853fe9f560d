import { useKeepAwake } from "expo-keep-awake";
import { useLayoutEffect, useRef, useState } from "react";
import FeedSession from "./FeedSession";

/**
 * Runs the rear camera while mounted, set to `optic`, and draws it at `size` with `look` (see painter.js).
 * `onReport` gets any of { cameras, aspect, plain, turns, failed } as they become known. `onSteady(shoot)` is called
 * once the optic can take pictures, and what it returns is called when it no longer can.
 * If the picture cannot be drawn, the camera starts again as a `plain` preview: whole, unmirrored and unfiltered.
 */
export default function CameraFeed({ look, ...session }) {
  const [plain, setPlain] = useState(false);
  const showPlain = () => setPlain(true);
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { look, size: session.size };
  });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <FeedSession key={plain} {...session} latest={latest} plain={plain} onUndrawable={showPlain} />;
}
