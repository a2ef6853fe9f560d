import Field from "#components/Field";
import UnitSegments from "#components/UnitSegments";
import { useResumedField } from "#hooks/useResumed";
import { readDistance } from "#photography/gear/lengths";
import { mmText, sceneText } from "#photography/gear/words";
import { sceneSize } from "#photography/optics/closeFocus";
import PanelAnswer from "./PanelAnswer";

export default function ScenePanel({ gate, lens }) {
  const [unit, setUnit] = useResumedField("gear", "distanceUnit");
  const [text, setText] = useResumedField("conversionPanels", "distance");
  const distance = readDistance(text, "Distance", unit);
  const scene = lens && distance.value && sceneSize(lens.focalMm, gate, distance.value);
  const tooClose = lens && distance.value && !scene;
  return (
    <>
      <PanelAnswer
        testID="scene-size"
        lead="It takes in"
        value={scene && sceneText([scene.widthMm, scene.heightMm], unit)}
        note={`Width and height in landscape${lens?.zoomMaxMm ? `, at ${mmText(lens.focalMm)}` : ""}.`}
      />
      <Field
        label="Distance"
        hint="From the lens to the subject."
        value={text}
        error={tooClose ? "A lens cannot focus at or inside its own focal length." : distance.error}
        offers={distance.offers}
        onChangeText={setText}
        beside={<UnitSegments label="Distance unit" units={["m", "ft"]} value={unit} onChange={setUnit} />}
      />
    </>
  );
}
