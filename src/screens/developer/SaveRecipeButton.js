import { useState } from "react";
import Button from "#components/Button";
import FormModal from "#components/FormModal";
import ThemedText from "#components/ThemedText";
import { useNotify } from "#hooks/useServices";
import { dilutionText, mixText } from "#photography/darkroom/words";
import { nameField } from "#utils/names";

export default function SaveRecipeButton({ mixer: { mix, dilution, saveAs } }) {
  const notify = useNotify();
  const [naming, setNaming] = useState(false);

  function store({ name }) {
    saveAs(name);
    notify("Recipe saved");
  }

  return (
    <>
      <Button icon="bookmark-outline" title="Save as a recipe" disabled={!mix} onPress={() => setNaming(true)} />
      {naming && mix && (
        <FormModal
          title="New recipe"
          fields={[{ ...nameField(`${dilution?.developer ?? "Mix"} ${dilutionText(mix)}`), selectTextOnFocus: true }]}
          onSubmit={store}
          onClose={() => setNaming(false)}
        >
          <ThemedText variant="caption">
            {mixText(mix.totalMl, mix)}. A recipe remembers the volume that you last mixed.
          </ThemedText>
        </FormModal>
      )}
    </>
  );
}
