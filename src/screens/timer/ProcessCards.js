import { useState } from "react";
import { View } from "react-native";
import Button from "#components/Button";
import Card from "#components/Card";
import Chip from "#components/Chip";
import ChipRow from "#components/ChipRow";
import IconButton from "#components/IconButton";
import ListRow from "#components/ListRow";
import PickerModal from "#components/PickerModal";
import ThemedText from "#components/ThemedText";
import { useSaved } from "#hooks/useSaved";
import { READY_PROCESSES } from "#photography/timer/processes";
import { spelledTime } from "#utils/timeText";
import ProcessModal from "./ProcessModal";
import StepList from "./StepList";

const USUAL_PRESOAKS_S = [60, 120, 300];
const USUAL_PAUSES_S = [10, 15, 30];

const optionsOf = (processes, section) =>
  processes.map(({ id, name, about, steps }) => ({
    id,
    section,
    title: name,
    subtitle: about ?? steps.map((step) => step.name).join(", "),
  }));

/** The usual times, with the process's own in place of the last if it is not one of them. */
const timesWith = (own, usual) =>
  !own || usual.includes(own) ? usual : [...usual.slice(0, -1), own].sort((one, other) => one - other);

function TimeChoice({ label, none, times, value, onChange }) {
  const titleOf = (seconds) => (seconds ? spelledTime(seconds) : none);
  return (
    <View className="gap-1.5">
      <ThemedText variant="strong">{label}</ThemedText>
      <ChipRow label={label}>
        {[null, ...times].map((seconds) => (
          <Chip
            key={titleOf(seconds)}
            title={titleOf(seconds)}
            label={`${label}: ${titleOf(seconds)}`}
            chosen={seconds === (value ?? null)}
            onPress={() => onChange(seconds)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** The chosen process and its steps, with the two `choices` that change from one day to the next. */
export default function ProcessCards({ process, plan, choices, onEdit }) {
  const own = useSaved((state) => state.processes);
  const [modal, setModal] = useState(null);
  const close = () => setModal(null);
  const chosen = { ...process, ...choices };
  const pick = (processId) => onEdit({ processId, choices: {} });
  const choose = (choice) => onEdit({ choices: { ...choices, ...choice } });
  return (
    <>
      <Card className="gap-1.5 pb-1.5">
        <View className="flex-row items-center gap-2">
          <ListRow
            inset
            title={process.name}
            subtitle={process.about}
            label={`Process: ${process.name}`}
            icon="chevron-down"
            className="flex-1"
            onPress={() => setModal("pick")}
          />
          <IconButton
            icon="create-outline"
            tone="accent"
            label="Edit the steps"
            className="bg-well"
            onPress={() => setModal("edit")}
          />
        </View>
        <StepList steps={plan.steps} />
      </Card>
      <Card>
        <TimeChoice
          label="Pre-soak"
          none="None"
          times={timesWith(process.presoakS, USUAL_PRESOAKS_S)}
          value={chosen.presoakS}
          onChange={(presoakS) => choose({ presoakS })}
        />
        <TimeChoice
          label="Between steps, wait for"
          none="A tap"
          times={timesWith(process.pauseS, USUAL_PAUSES_S)}
          value={chosen.pauseS}
          onChange={(pauseS) => choose({ pauseS })}
        />
      </Card>
      {modal === "pick" && (
        <PickerModal
          title="Process"
          placeholder="Ilford, stand…"
          options={[...optionsOf(own, "Yours"), ...optionsOf(READY_PROCESSES, "Starting points")]}
          chosenId={process.id}
          footer={<Button variant="tinted" icon="add" title="New process" onPress={() => setModal("new")} />}
          onPick={({ id }) => pick(id)}
          onClose={close}
        />
      )}
      {(modal === "edit" || modal === "new") && (
        <ProcessModal
          process={chosen}
          asCopy={modal === "new" || !own.includes(process)}
          onChoose={pick}
          onClose={close}
        />
      )}
    </>
  );
}
