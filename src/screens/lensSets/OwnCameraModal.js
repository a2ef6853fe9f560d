import { useState } from "react";
import FormModal from "#components/FormModal";
import GateRow from "#components/GateRow";
import ThemedText from "#components/ThemedText";
import { useGate } from "#hooks/useGate";
import { choiceOf } from "#photography/gear/gates";
import { lengthField } from "#photography/gear/lengths";
import { mmText } from "#photography/gear/words";
import { fittedName, wordsField } from "#utils/names";

const drawField = (name, label, own, listed) => ({
  ...lengthField(name, label, own?.[name]),
  hint: listed && (listed[name] ? `Listed as ${mmText(listed[name])}` : "Not known"),
  optional: true,
  half: true,
});

function drawsDoubt(typed, listed) {
  const { minDrawMm = listed?.minDrawMm, maxDrawMm = listed?.maxDrawMm } = typed;
  if (!(minDrawMm > maxDrawMm)) return null;
  return {
    title: "Which is the longest?",
    message: `The shortest draw, ${mmText(minDrawMm)}, is more than the longest, ${mmText(maxDrawMm)}.`,
    answers: [{ title: "Swap them", values: { ...typed, minDrawMm: maxDrawMm, maxDrawMm: minDrawMm } }],
  };
}

// Only what was typed is kept, so that the rest follows the catalogue.
function ownCameraOf(typed, gate) {
  const given = Object.entries(typed).filter(([, value]) => value !== undefined);
  const unnamed = !gate.camera && { name: fittedName(gate.shortName, " camera") };
  return given.length ? { ...unnamed, ...Object.fromEntries(given) } : undefined;
}

/** The user's own name and bellows draws for a `camera`, listed or not. `onSave` gets the camera with them. */
export default function OwnCameraModal({ camera, onSave, onClose }) {
  const [gate, setGate] = useState(useGate(choiceOf(camera)));
  const { ownCamera: own } = camera;
  const { camera: listed } = gate;
  const hasBellows = listed?.kind !== "roll";
  const draws = [
    drawField("minDrawMm", "Shortest draw", own, listed),
    drawField("maxDrawMm", "Longest draw", own, listed),
  ];
  return (
    <FormModal
      title={listed?.name ?? "Your camera"}
      fields={[wordsField("name", "Camera name", own?.name), ...(hasBellows ? draws : [])]}
      changed={gate.formatId !== camera.formatId}
      query={(typed) => drawsDoubt(typed, listed)}
      onSubmit={(typed) => onSave({ ...choiceOf(gate), ownCamera: ownCameraOf(typed, gate) })}
      onClose={onClose}
    >
      {hasBellows && (
        <ThemedText variant="caption">
          Measure from the film to the lens board, with the bellows right in and right out. Leave out what you don’t
          know.
        </ThemedText>
      )}
      {!listed && <GateRow inset formatsOnly purpose="Format" gate={gate} onPick={(picked) => setGate(picked)} />}
    </FormModal>
  );
}
