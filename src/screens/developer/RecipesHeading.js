import { useMemo, useState } from "react";
import { View } from "react-native";
import IconButton from "../../components/IconButton";
import PickerModal from "../../components/PickerModal";
import ThemedText from "../../components/ThemedText";
import { useSaved } from "../../hooks/useSaved";
import { mixText } from "../../utils/darkroomText";

const MOST_WITHOUT_SEARCH = 8;

function RecipePickerModal({ onRecall, ...picker }) {
  const recipes = useSaved((state) => state.recipes);
  const options = useMemo(
    () =>
      recipes
        .map((recipe) => ({
          id: recipe.id,
          title: recipe.name,
          subtitle: mixText(recipe.lastVolumeMl, recipe),
          recipe,
        }))
        .reverse(),
    [recipes],
  );
  return <PickerModal {...picker} title="Recipes" options={options} onPick={({ recipe }) => onRecall(recipe)} />;
}

export default function RecipesHeading({ count, chosenId, onRecall }) {
  const [searching, setSearching] = useState(false);
  return (
    <View className="flex-row items-center gap-3 pl-1 pt-2">
      <View className="flex-1">
        <ThemedText variant="heading" role="heading" aria-level={2}>
          Recipes
        </ThemedText>
        <ThemedText variant="caption">
          {count ? "Tap one to mix it again." : "None yet. Save a mix, and it is one tap away next time."}
        </ThemedText>
      </View>
      {count > MOST_WITHOUT_SEARCH && (
        <IconButton
          icon="search"
          tone="accent"
          label="Find a recipe"
          className="bg-card"
          onPress={() => setSearching(true)}
        />
      )}
      {searching && <RecipePickerModal chosenId={chosenId} onRecall={onRecall} onClose={() => setSearching(false)} />}
    </View>
  );
}
