import Field from "#components/Field";
import { apertureText } from "#photography/gear/apertures";
import { equivalentAperture } from "#photography/optics/closeFocus";
import PanelAnswer from "./PanelAnswer";
import { useAperture } from "./panelInputs";

export default function AperturePanel({ gate }) {
  const { fNumber, field } = useAperture();
  return (
    <>
      <PanelAnswer
        testID="equivalent-aperture"
        lead="Depth of field like"
        value={fNumber && apertureText(equivalentAperture(fNumber, gate))}
        note="On 35 mm. Exposure does not change: meter for the aperture that you set."
      />
      <Field {...field} />
    </>
  );
}
