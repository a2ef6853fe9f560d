import { useState } from "react";
import ListRow from "#components/ListRow";
import PickerModal from "#components/PickerModal";
import { DILUTIONS } from "#photography/darkroom/readyDilutions";
import { dilutionText } from "#photography/darkroom/words";
import { useMixEdits } from "./useMix";

const OPTIONS = DILUTIONS.map((dilution) => {
  const { id, developer, label, afterDeveloper } = dilution;
  const ratio = dilutionText(dilution);
  return {
    id,
    title: developer,
    subtitle: label,
    value: ratio,
    section: afterDeveloper ? "Stop, fix and rinse" : "Developers",
    keywords: [developer, label, ratio, ratio.replace(/\+/g, ":")].join(" "),
    dilution,
  };
});

/** Names the mix, and opens the ready dilutions. */
export default function DilutionRow({ dilution, recipeName }) {
  const { fillFrom } = useMixEdits();
  const [picking, setPicking] = useState(false);
  const name = recipeName ?? (dilution && [dilution.developer, dilution.label].filter(Boolean).join(" · "));
  return (
    <>
      <ListRow
        title={name ?? "Choose a developer"}
        subtitle={name ? "Dilution in parts · B is optional" : "Or type the parts · B is optional"}
        label={name ? `Choose a developer: ${name}` : "Choose a developer"}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerModal
          title="Ready dilutions"
          placeholder="Pyrocat, fixer, 1+31…"
          options={OPTIONS}
          chosenId={dilution?.id}
          onPick={(option) => fillFrom(option.dilution)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
