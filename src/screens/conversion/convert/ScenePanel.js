import Field from "#components/Field";
import { mmText, sceneText } from "#photography/gear/words";
import { sceneSize } from "#photography/optics/closeFocus";
import PanelAnswer from "./PanelAnswer";
import { useDistance } from "./panelInputs";

export default function ScenePanel({ gate, lens }) {
  const { distanceMm, unit, field } = useDistance(lens);
  const scene = lens && distanceMm && sceneSize(lens.focalMm, gate, distanceMm);
  return (
    <>
      <PanelAnswer
        testID="scene-size"
        lead="It takes in"
        value={scene && sceneText([scene.widthMm, scene.heightMm], unit)}
        note={`Width and height in landscape${lens?.zoomMaxMm ? `, at ${mmText(lens.focalMm)}` : ""}.`}
      />
      <Field {...field} />
    </>
  );
}
