import Field from "#components/Field";
import { useResumedField } from "#hooks/useResumed";
import { apertureText, readAperture } from "#photography/gear/apertures";
import { equivalentAperture } from "#photography/optics/closeFocus";
import PanelAnswer from "./PanelAnswer";

export default function AperturePanel({ gate }) {
  const [text, setText] = useResumedField("conversionPanels", "aperture");
  const { value, error, offers } = readAperture(text);
  const equivalent = value && equivalentAperture(value, gate);
  return (
    <>
      <PanelAnswer
        testID="equivalent-aperture"
        lead="Depth of field like"
        value={value && apertureText(equivalent)}
        note="On 35 mm. Exposure does not change: meter for the aperture that you set."
      />
      <Field label="Aperture" unit="f-number" value={text} error={error} offers={offers} onChangeText={setText} />
    </>
  );
}
