import { useState } from "react";
import Button from "#components/Button";
import FormModal from "#components/FormModal";
import PickerModal from "#components/PickerModal";
import { focalField } from "#photography/gear/lengths";
import { focalText } from "#photography/gear/words";
import { equivalentText } from "#photography/optics/conversion";
import { focalsOf } from "#photography/optics/lensFocals";

const idOf = ({ lensId, focalMm }) => `${lensId}:${focalMm}`;

/** The lenses that a tap cycles through, and ways to try any other focal length or a movement. */
export default function FocalPickerModal({ framing, onTypeMovement, onClose }) {
  const { gate, set, lenses, ownsLenses, lens, focalMm, chooseFocal } = framing;
  const [typing, setTyping] = useState(false);
  if (typing) {
    return (
      <FormModal
        title="Try a focal length"
        submitTitle="Show it"
        fields={[focalField(focalMm)]}
        onSubmit={chooseFocal}
        onClose={onClose}
      />
    );
  }

  function typeMovement() {
    onClose();
    onTypeMovement();
  }

  const options = lenses.flatMap((each) =>
    focalsOf(each).map((focal) => ({
      id: idOf(focal),
      title: focalText({ ...focal, unit: each.unit }),
      subtitle: each.label ?? undefined,
      value: `${equivalentText(focal, gate)} mm`,
      detail: "on 35 mm",
      section: ownsLenses ? set.name : `Usual on ${gate.shortName}`,
      focal,
    })),
  );
  return (
    <PickerModal
      title="Lens"
      placeholder="Name or focal length"
      options={options}
      chosenId={idOf({ lensId: lens?.id, focalMm })}
      footer={
        <>
          <Button
            variant="tinted"
            icon="keypad-outline"
            title="Try another focal length"
            onPress={() => setTyping(true)}
          />
          <Button variant="tinted" icon="move" title="Rise and shift" onPress={typeMovement} />
        </>
      }
      onPick={({ focal }) => chooseFocal(focal)}
      onClose={onClose}
    />
  );
}
