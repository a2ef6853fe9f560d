import { useState } from "react";
import { gateDetailText } from "#photography/gear/gateOptions";
import GatePickerModal from "./GatePickerModal";
import ListRow from "./ListRow";

/** Shows the chosen format or camera, and opens GatePickerModal, which takes the other props. `children` sit beside it. */
export default function GateRow({ gate, purpose = "Format or camera", inset, onUnlisted, children, ...picker }) {
  const [picking, setPicking] = useState(false);

  function leaveList() {
    setPicking(false);
    onUnlisted();
  }

  return (
    <>
      <ListRow
        title={gate?.name ?? "Choose a format"}
        subtitle={[!gate?.camera && purpose, gate && gateDetailText(gate)].filter(Boolean).join(" · ")}
        label={`${purpose}: ${gate?.name ?? "none"}`}
        inset={inset}
        onPress={() => setPicking(true)}
      >
        {children}
      </ListRow>
      {picking && (
        <GatePickerModal
          {...picker}
          title={purpose}
          chosen={gate}
          onUnlisted={onUnlisted && leaveList}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
