import { View } from "react-native";
import IconButton from "#components/IconButton";
import ThemedText from "#components/ThemedText";

const MOST_WITHOUT_SEARCH = 8;

export default function RecipesHeading({ count, onSearch }) {
  if (!count) return null;
  return (
    <View className="flex-row items-center gap-3 pl-1 pt-2">
      <View className="flex-1">
        <ThemedText variant="heading" role="heading" aria-level={2}>
          Recipes
        </ThemedText>
        <ThemedText variant="caption">Tap one to mix it again.</ThemedText>
      </View>
      {count > MOST_WITHOUT_SEARCH && (
        <IconButton icon="search" tone="accent" label="Find a recipe" className="bg-card" onPress={onSearch} />
      )}
    </View>
  );
}
