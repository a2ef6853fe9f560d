import { useId, useState } from "react";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import FormModal from "#components/FormModal";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { useApply, useSaved } from "#hooks/useSaved";
import { partsOf } from "#photography/darkroom/records";
import { dilutionText, mixText } from "#photography/darkroom/words";
import { addRecords, editRecord, leave, newId, together } from "#utils/changes";
import { nameField } from "#utils/names";

const figuresOf = (mix) => ({ ...partsOf(mix), lastVolumeMl: mix.totalMl });

function NewRecipeModal({ mix, dilution, onClose }) {
  const apply = useApply();
  const recipes = useSaved((state) => state.recipes);

  function store({ name }) {
    const recipe = { id: newId(), name, ...figuresOf(mix), catalogueId: dilution?.id };
    apply(together(addRecords("recipes", recipe), leave("mix", { sourceId: recipe.id })), "Recipe saved");
  }

  return (
    <FormModal
      title="New recipe"
      fields={[nameField("recipe", recipes, { suggested: `${dilution?.developer ?? "Mix"} ${dilutionText(mix)}` })]}
      onSubmit={store}
      onClose={onClose}
    >
      <ThemedText variant="caption">{mixText(mix.totalMl, mix)}.</ThemedText>
    </FormModal>
  );
}

/** It overwrites a recipe, so it bears that recipe's name. */
function UpdateButton({ recipe: { id, name }, mix }) {
  const apply = useApply();
  const nameId = useId();
  return (
    <Touchable
      label="Update recipe"
      accessibilityHint={name}
      aria-describedby={nameId}
      className="min-h-12 flex-1 justify-center rounded-well border border-accent/20 bg-accent-tint px-2"
      onPress={() => apply(editRecord("recipes", id, figuresOf(mix)), `Updated “${name}”`)}
    >
      <ThemedText variant="strong" className="text-center text-accent">
        Update recipe
      </ThemedText>
      <ThemedText id={nameId} maxFontSizeMultiplier={1.2} className="text-center text-2xs font-semibold">
        “{name}”
      </ThemedText>
    </Touchable>
  );
}

export default function RecipeActions({ mixer: { mix, dilution, outdated } }) {
  const [naming, setNaming] = useState(false);
  return (
    <ActionBar>
      {outdated && <UpdateButton recipe={outdated} mix={mix} />}
      <Button
        icon={outdated ? null : "bookmark-outline"}
        title="Save as a recipe"
        className="flex-1 px-2"
        disabled={!mix}
        onPress={() => setNaming(true)}
      />
      {naming && mix && <NewRecipeModal mix={mix} dilution={dilution} onClose={() => setNaming(false)} />}
    </ActionBar>
  );
}
