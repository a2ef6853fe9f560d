import DockButton from "#components/camera/DockButton";
import { useResumedField } from "#hooks/useResumed";
import { useSetting } from "#hooks/useSaved";

export default function ViewButtons({ turns, square }) {
  const [mono, setMono] = useResumedField("viewfinder", "mono");
  const [maskStyle, setMaskStyle] = useSetting("maskStyle");
  const [allLenses, setAllLenses] = useResumedField("viewfinder", "allLenses");
  const [portrait, setPortrait] = useResumedField("viewfinder", "portrait");
  const dimmed = maskStyle === "dim";
  return (
    <>
      <DockButton turns={turns} icon="contrast" title="Mono" on={mono} onPress={() => setMono(!mono)} />
      <DockButton
        repeats
        turns={turns}
        icon="scan"
        title="Mask"
        label={`Mask: ${maskStyle}`}
        lit={!dimmed}
        onPress={() => setMaskStyle(dimmed ? "hide" : "dim")}
      />
      <DockButton
        turns={turns}
        icon="copy-outline"
        title="All lenses"
        brief="All"
        className="flex-[1.5]"
        on={allLenses}
        onPress={() => setAllLenses(!allLenses)}
      />
      <DockButton
        repeats
        turns={turns}
        icon="sync"
        title="Turn"
        label="Turn frame"
        accessibilityHint={portrait ? "To landscape" : "To portrait"}
        disabled={square}
        onPress={() => setPortrait(!portrait)}
      />
    </>
  );
}
