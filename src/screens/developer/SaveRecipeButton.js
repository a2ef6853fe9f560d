import { useState } from "react";
import Button from "#components/Button";
import FormModal from "#components/FormModal";
import ThemedText from "#components/ThemedText";
import { useSaved } from "#hooks/useSaved";
import { dilutionText, mixText } from "#photography/darkroom/words";
import { nameField } from "#utils/names";

export default function SaveRecipeButton({ mixer: { mix, dilution, outdated, update, saveAs } }) {
  const recipes = useSaved((state) => state.recipes);
  const [naming, setNaming] = useState(false);
  return (
    <>
      {outdated && <Button variant="tinted" title="Update recipe" accessibilityHint={outdated.name} onPress={update} />}
      <Button icon="bookmark-outline" title="Save as a recipe" disabled={!mix} onPress={() => setNaming(true)} />
      {naming && mix && (
        <FormModal
          title="New recipe"
          fields={[nameField("recipe", recipes, { suggested: `${dilution?.developer ?? "Mix"} ${dilutionText(mix)}` })]}
          onSubmit={({ name }) => saveAs(name)}
          onClose={() => setNaming(false)}
        >
          <ThemedText variant="caption">{mixText(mix.totalMl, mix)}.</ThemedText>
        </FormModal>
      )}
    </>
  );
}
