import { useState } from "react";
import { View } from "react-native";
import Button from "#components/Button";
import DeleteRecordButton from "#components/DeleteRecordButton";
import FormModal from "#components/FormModal";
import IconButton from "#components/IconButton";
import ListRow from "#components/ListRow";
import ThemedText from "#components/ThemedText";
import { useApply, useSaved } from "#hooks/useSaved";
import { fieldText, readDrain, readPause, readStepTime } from "#photography/timer/inputs";
import { MAX_STEPS } from "#photography/timer/records";
import { agitationText } from "#photography/timer/words";
import { addRecords, editRecord, newId, removeRecord, sameData } from "#utils/changes";
import { fittedName, nameField } from "#utils/names";
import { clockText } from "#utils/timeText";
import StepModal from "./StepModal";

const spliced = (steps, index, count, ...added) => [...steps.slice(0, index), ...added, ...steps.slice(index + count)];

function StepRows({ steps, onChange, onOpen }) {
  return (
    <View>
      {steps.map((step, index) => (
        <ListRow
          key={index}
          title={step.name}
          subtitle={agitationText(step.agitation)}
          value={step.seconds && clockText(step.seconds)}
          label={`Edit step ${index + 1}, ${step.name}`}
          className="border-b border-track py-1"
          onPress={() => onOpen(index)}
        >
          <IconButton
            icon="arrow-up"
            tone="accent"
            label={`Move step ${index + 1} up`}
            disabled={index === 0}
            onPress={() => onChange(spliced(steps, index - 1, 2, step, steps[index - 1]))}
          />
        </ListRow>
      ))}
      {steps.length < MAX_STEPS ? (
        <Button variant="tinted" icon="add" title="Add a step" className="mt-3" onPress={() => onOpen(steps.length)} />
      ) : (
        <ThemedText variant="caption" className="mt-3">{`A process holds ${MAX_STEPS} steps at most.`}</ThemedText>
      )}
    </View>
  );
}

/** Edits one of the user's processes, or makes one `asCopy` of any. `onChoose` gets the id to use afterwards. */
export default function ProcessModal({ process, asCopy, onChoose, onClose }) {
  const apply = useApply();
  const own = useSaved((state) => state.processes);
  const [steps, setSteps] = useState(process.steps);
  const [opened, setOpened] = useState(null);

  const suggested = fittedName(process.about ? `My ${process.name}` : process.name, "");
  const timeField = (name, label, read, hint) => ({
    name,
    label,
    read,
    hint,
    optional: true,
    unit: "optional",
    keypad: "symbols",
    initial: fieldText(process[name]),
  });
  const fields = [
    {
      ...nameField("process", own, asCopy ? { suggested } : { record: process }),
      below: <StepRows steps={steps} onChange={setSteps} onOpen={setOpened} />,
    },
    timeField("presoakS", "Pre-soak", readStepTime),
    timeField("pauseS", "Pause between steps", readPause, "With none, it waits for a tap."),
    timeField("drainS", "Warning to drain", readDrain, "This long before each step ends."),
  ];

  function keep({ name, presoakS = null, pauseS = null, drainS = null }) {
    const record = { id: asCopy ? newId() : process.id, name, steps, presoakS, pauseS, drainS };
    apply(asCopy ? addRecords("processes", record) : editRecord("processes", record.id, record), "Process saved");
    onChoose(record.id);
  }

  function remove() {
    onClose();
    apply(removeRecord("processes", process.id), "Process deleted");
    onChoose(null);
  }

  return (
    <>
      <FormModal
        title={asCopy ? "New process" : "Edit process"}
        fields={fields}
        changed={!sameData(steps, process.steps)}
        footer={!asCopy && <DeleteRecordButton kind="process" name={process.name} onDelete={remove} />}
        onSubmit={keep}
        onClose={onClose}
      />
      {opened !== null && (
        <StepModal
          step={steps[opened]}
          onReplace={(...replacement) => setSteps(spliced(steps, opened, 1, ...replacement))}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
