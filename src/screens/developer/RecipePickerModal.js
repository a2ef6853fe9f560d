import PickerModal from "#components/PickerModal";
import { useSaved } from "#hooks/useSaved";
import { mixText } from "#photography/darkroom/words";

export default function RecipePickerModal({ onRecall, ...picker }) {
  const recipes = useSaved((state) => state.recipes);
  const options = recipes
    .map((recipe) => ({
      id: recipe.id,
      title: recipe.name,
      subtitle: mixText(recipe.lastVolumeMl, recipe),
      recipe,
    }))
    .reverse();
  return <PickerModal {...picker} title="Recipes" options={options} onPick={({ recipe }) => onRecall(recipe)} />;
}
