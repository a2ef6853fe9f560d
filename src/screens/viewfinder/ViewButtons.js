import DockButton from "#components/camera/DockButton";
import { useSetting } from "#hooks/useSaved";

export default function ViewButtons({ turns, square }) {
  const [mono, setMono] = useSetting("monoView");
  const [maskStyle, setMaskStyle] = useSetting("maskStyle");
  const [portrait, setPortrait] = useSetting("portraitFrame");
  const dimmed = maskStyle === "dim";
  return (
    <>
      <DockButton turns={turns} icon="contrast" title="Mono" on={mono} onPress={() => setMono(!mono)} />
      <DockButton
        turns={turns}
        icon="scan"
        title={`Mask: ${maskStyle}`}
        brief={dimmed ? "Dim" : "Hide"}
        onPress={() => setMaskStyle(dimmed ? "hide" : "dim")}
      />
      <DockButton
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
