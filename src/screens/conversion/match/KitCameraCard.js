import { useState } from "react";
import Card from "#components/Card";
import ListRow from "#components/ListRow";
import PickerModal from "#components/PickerModal";
import { gateDetailText } from "#photography/gear/gateOptions";
import { gearKey } from "#photography/optics/matchQuestion";

function optionOf(gate, sets) {
  const set = sets.find(({ id }) => id === gate.setId);
  const bare = gate.takesViewLenses ? "A view camera" : "Another camera";
  return {
    id: gearKey(gate),
    title: set?.name ?? gate.camera?.name ?? bare,
    subtitle: gateDetailText(gate),
    section: set ? "Your lens sets" : "Cameras",
    gate,
  };
}

/** Which camera the kit is for, where several share the format but not their lenses. */
export default function KitCameraCard({ kit: { sets, cameras, gate, chooseCamera } }) {
  const [picking, setPicking] = useState(false);
  const { id, title } = optionOf(gate, sets);
  return (
    <Card className="py-3">
      <ListRow
        title={title}
        subtitle="The camera that this kit fits"
        label={`Kit for: ${title}`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerModal
          title="Build the kit for"
          options={cameras.map((each) => optionOf(each, sets))}
          chosenId={id}
          onPick={(option) => chooseCamera(option.gate)}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
