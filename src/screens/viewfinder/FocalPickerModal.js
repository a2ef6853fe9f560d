import { useState } from "react";
import Button from "../../components/Button";
import FormModal from "../../components/FormModal";
import PickerModal from "../../components/PickerModal";
import { equivalentText } from "../../maths/conversionText";
import { stopsOf } from "../../maths/lensStops";
import { lengthField } from "../../utils/formFields";
import { mmText } from "../../utils/lensText";

const idOf = ({ lensId, focalMm }) => `${lensId}:${focalMm}`;

/** The lenses that a tap cycles through, and a way to try any other focal length. */
export default function FocalPickerModal({ framing, onClose }) {
  const { gate, set, lenses, ownsLenses, lens, focalMm, chooseStop } = framing;
  const [typing, setTyping] = useState(false);
  if (typing) {
    return (
      <FormModal
        title="Try a focal length"
        submitTitle="Show it"
        fields={[lengthField("focalMm", "Focal length", focalMm)]}
        onSubmit={chooseStop}
        onClose={onClose}
      />
    );
  }

  const options = lenses.flatMap((each) =>
    stopsOf(each).map((stop) => ({
      id: idOf(stop),
      title: mmText(stop.focalMm),
      subtitle: each.label ?? undefined,
      value: `${equivalentText(stop, gate)} mm`,
      detail: "on 35 mm",
      section: ownsLenses ? set.name : `Usual on ${gate.shortName}`,
      stop,
    })),
  );
  return (
    <PickerModal
      title="Lens"
      placeholder="Name or focal length"
      options={options}
      chosenId={idOf({ lensId: lens?.id, focalMm })}
      footer={
        <Button
          variant="tinted"
          icon="keypad-outline"
          title="Try another focal length"
          onPress={() => setTyping(true)}
        />
      }
      onPick={({ stop }) => chooseStop(stop)}
      onClose={onClose}
    />
  );
}
