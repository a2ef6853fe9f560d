import { useEffect, useState } from "react";
import CameraHint from "#components/camera/CameraHint";

const TIP_MS = 8000;

/** A tip that soon leaves the picture clear, and the way back from a base set by hand. */
export default function NegativeHints({ problem, printing: { base, usesLevels, choose } }) {
  const [tipShown, setTipShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTipShown(false), TIP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {problem ? <CameraHint title={problem} /> : null}
      {usesLevels && base && (
        <CameraHint
          icon="close-circle"
          tone="accent"
          title="Film base set"
          label="Film base set. Undo"
          onPress={() => choose({ base: null })}
        />
      )}
      {usesLevels && !base && !problem && tipShown && (
        <CameraHint icon="eyedrop-outline" tone="ink" title="Tap clear film to set its base" />
      )}
    </>
  );
}
