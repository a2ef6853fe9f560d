import { useState } from "react";
import Button from "#components/Button";
import ListRow from "#components/ListRow";
import PickerModal from "#components/PickerModal";
import { stepsText } from "#photography/darkroom/nSteps";
import { normalTimeText, timerText } from "#photography/darkroom/words";
import { useTemperatureUnit } from "#screens/time/profiles/useDevProfiles";

function ProfilePickerModal({ profiles, chosen, onPick, onNew, onClose }) {
  const options = profiles.map(({ id, name, normalS, steps }) => ({
    id,
    title: name,
    subtitle: stepsText(steps),
    value: normalS && timerText(normalS),
    keywords: name,
  }));

  function startProfile() {
    onClose();
    onNew();
  }

  return (
    <PickerModal
      title="Development profile"
      options={options}
      chosenId={chosen?.id}
      footer={<Button variant="tinted" icon="add" title="New profile" onPress={startProfile} />}
      onPick={(option) => onPick(profiles.find(({ id }) => id === option.id))}
      onClose={onClose}
    />
  );
}

/** Shows the chosen profile, and opens the picker. */
export default function ProfilePickerRow(props) {
  const [picking, setPicking] = useState(false);
  const unit = useTemperatureUnit();
  const name = props.chosen?.name;
  const normal = props.chosen && normalTimeText(props.chosen, unit);
  return (
    <>
      <ListRow
        title={name ?? "Choose a profile"}
        subtitle={normal ? `Profile · ${normal}` : "Development profile"}
        label={`Development profile: ${name ?? "none"}`}
        onPress={() => setPicking(true)}
      />
      {picking && <ProfilePickerModal {...props} onClose={() => setPicking(false)} />}
    </>
  );
}
