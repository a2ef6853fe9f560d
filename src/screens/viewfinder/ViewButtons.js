import DockButton from "#components/camera/DockButton";
import { useResumedField } from "#hooks/useResumed";
import { useSetting } from "#hooks/useSaved";

export default function ViewButtons({ turns, square }) {
  const [mono, setMono] = useResumedField("viewfinder", "mono");
  const [maskStyle, setMaskStyle] = useSetting("maskStyle");
  const [portrait, setPortrait] = useResumedField("viewfinder", "portrait");
  const dimmed = maskStyle === "dim";
  return (
    <>
      <DockButton turns={turns} icon="contrast" title="Mono" on={mono} onPress={() => setMono(!mono)} />
      <DockButton
        repeats
        turns={turns}
        icon="scan"
        title={`Mask: ${maskStyle}`}
        brief={dimmed ? "Dim" : "Hide"}
        onPress={() => setMaskStyle(dimmed ? "hide" : "dim")}
      />
      <DockButton
        repeats
        turns={turns}
        icon="sync"
        title="Turn frame"
        brief="Turn"
        accessibilityHint={portrait ? "To landscape" : "To portrait"}
        disabled={square}
        onPress={() => setPortrait(!portrait)}
      />
    </>
  );
}
