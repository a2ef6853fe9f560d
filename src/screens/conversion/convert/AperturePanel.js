import { useState } from "react";
import Field from "#components/Field";
import { equivalentAperture } from "#photography/optics/closeFocus";
import { trimmedText } from "#utils/numbers";
import { readQuantity } from "#utils/readQuantity";
import PanelAnswer from "./PanelAnswer";

const APERTURE = {
  name: "Aperture",
  min: 0.7,
  max: 1024,
  range: "f/0.7 and f/1024",
  example: "22 or f/5.6",
  prefix: /^([fƒ][/:]?|1:) ?/,
};

export default function AperturePanel({ gate }) {
  const [text, setText] = useState("22");
  const { value, error } = readQuantity(text, APERTURE);
  const equivalent = value && equivalentAperture(value, gate);
  return (
    <>
      <PanelAnswer
        testID="equivalent-aperture"
        lead="Depth of field like"
        value={value && `f/${trimmedText(equivalent, equivalent < 1 ? 2 : 1)}`}
        note="On 35 mm. Exposure does not change: meter for the aperture that you set."
      />
      <Field label="Aperture" unit="f-number" value={text} error={error} onChangeText={setText} />
    </>
  );
}
