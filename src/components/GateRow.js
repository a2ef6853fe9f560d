import { useState } from "react";
import { gateDetailText } from "#photography/gear/gateOptions";
import GatePickerModal from "./GatePickerModal";
import ListRow from "./ListRow";

/** Shows the chosen format or camera, and opens the picker. `onPick` gets a gate, and the option that held it. */
export default function GateRow({ gate, purpose = "Format or camera", formatsOnly, firstOptions, inset, onPick }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        title={gate?.name ?? "Choose a format"}
        subtitle={[!gate?.camera && purpose, gate && gateDetailText(gate)].filter(Boolean).join(" · ")}
        label={`${purpose}: ${gate?.name ?? "none"}`}
        inset={inset}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <GatePickerModal
          title={purpose}
          formatsOnly={formatsOnly}
          firstOptions={firstOptions}
          chosen={gate}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
