import { useState } from "react";
import { View } from "react-native";
import Button from "#components/Button";
import FormModal from "#components/FormModal";
import Segments from "#components/Segments";
import ThemedText from "#components/ThemedText";
import {
  fieldText,
  intervalConflict,
  readAgitation,
  readInterval,
  readStepTime,
  repeatConflict,
} from "#photography/timer/inputs";
import { readName } from "#utils/names";

const MANNERS = [
  { value: "none", title: "None" },
  { value: "timed", title: "Timed" },
  { value: "continuous", title: "Continuous" },
];

const mannerOf = (agitation) => (agitation?.firstS ? "timed" : (agitation ?? "none"));

const timeField = (name, label, seconds, read) => ({
  name,
  label,
  read,
  keypad: "symbols",
  initial: fieldText(seconds),
});

function agitationFields(agitation) {
  const { firstS, forS, everyS } = agitation?.firstS ? agitation : { firstS: 10, forS: 10, everyS: 60 };
  const repeat = { optional: true, half: true };
  return [
    timeField("firstS", "At the start, for", firstS, readAgitation),
    { ...timeField("forS", "Then for", forS, readAgitation), ...repeat, conflict: repeatConflict },
    { ...timeField("everyS", "In every", everyS, readInterval), ...repeat, conflict: intervalConflict },
  ];
}

/** Edits a `step`, or makes one. `onReplace` gets what takes its place, which is nothing when it is removed. */
export default function StepModal({ step, onReplace, onClose }) {
  const [manner, setManner] = useState(mannerOf(step?.agitation));
  // The development gets its time afresh for each film, and a process cannot do without it.
  const develops = Boolean(step) && !step.seconds;

  const below = (
    <View className="gap-1.5">
      <ThemedText variant="strong">Agitation</ThemedText>
      <Segments label="Agitation" options={MANNERS} value={manner} onChange={setManner} />
    </View>
  );
  const name = { name: "name", label: "Step", keypad: "text", read: (text) => readName(text), initial: step?.name };
  const fields = [
    ...(develops
      ? [{ ...name, hint: "Its time is the one that you bring to the timer.", below }]
      : [name, { ...timeField("seconds", "Time", step?.seconds, readStepTime), below }]),
    ...(manner === "timed" ? agitationFields(step?.agitation) : []),
  ];

  function keep({ name: stepName, seconds = null, ...timed }) {
    onReplace({ name: stepName, seconds, agitation: { none: null, continuous: "continuous", timed }[manner] });
  }

  function remove() {
    onClose();
    onReplace();
  }

  return (
    <FormModal
      title={step ? "Edit step" : "New step"}
      submitTitle="Done"
      fields={fields}
      changed={manner !== mannerOf(step?.agitation)}
      footer={step && !develops && <Button variant="danger" title="Remove step" onPress={remove} />}
      onSubmit={keep}
      onClose={onClose}
    />
  );
}
