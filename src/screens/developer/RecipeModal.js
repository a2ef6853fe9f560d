import DeleteRecordButton from "#components/DeleteRecordButton";
import FormModal from "#components/FormModal";
import ThemedText from "#components/ThemedText";
import { useApply, useSaved } from "#hooks/useSaved";
import { mixText } from "#photography/darkroom/words";
import { editRecord, removeRecord } from "#utils/changes";
import { nameField } from "#utils/names";

export default function RecipeModal({ recipe, onClose }) {
  const apply = useApply();
  const recipes = useSaved((state) => state.recipes);

  function remove() {
    onClose();
    apply(removeRecord("recipes", recipe.id));
  }

  return (
    <FormModal
      title="Edit recipe"
      submitTitle="Rename"
      fields={[nameField("recipe", recipes, { record: recipe })]}
      footer={<DeleteRecordButton kind="recipe" name={recipe.name} onDelete={remove} />}
      onSubmit={(fields) => apply(editRecord("recipes", recipe.id, fields))}
      onClose={onClose}
    >
      <ThemedText variant="caption">{mixText(recipe.lastVolumeMl, recipe)}.</ThemedText>
    </FormModal>
  );
}
