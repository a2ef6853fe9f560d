import { useDeferredValue } from "react";
import { ScrollView, Text, View } from "react-native";
import ResultCard from "#components/ResultCard";
import ThemedText from "#components/ThemedText";
import { wholeFocalText } from "#photography/gear/words";
import { matchingFocal } from "#photography/optics/conversion";
import { trimmedText } from "#utils/numbers";

const FIGURES_IN_SIGHT = 7;

function ExactFigure({ likedMm, exactMm, urgent }) {
  const laterMm = useDeferredValue(exactMm);
  return (
    <View accessible className="items-center">
      <ThemedText tabular testID="match-exact" className="text-xl font-black text-accent min-[360px]:text-2xl">
        {wholeFocalText(urgent ? exactMm : laterMm)}
        <Text className="text-[13px] font-bold text-accent web:leading-none"> mm</Text>
      </ThemedText>
      <ThemedText variant="caption">for {trimmedText(likedMm, 1)}</ThemedText>
    </View>
  );
}

const matchesOf = (liked, from, to, basis) =>
  liked.map((likedMm) => ({ likedMm, exactMm: matchingFocal(likedMm, from, to, basis) }));

export default function ExactResult({ from, liked, to, basis }) {
  const matches = matchesOf(liked, from, to, basis);
  if (!matches.length) {
    return (
      <ResultCard className="min-h-[74px] content-center">
        <ThemedText variant="label" className="text-muted">
          {to ? "Tap the focal lengths that you like." : "Choose the format to match them on."}
        </ThemedText>
      </ResultCard>
    );
  }
  return (
    <ResultCard
      className="p-0"
      spoken={`${matches.map(({ exactMm }) => wholeFocalText(exactMm)).join(", ")} mm on ${to.name}`}
    >
      <ScrollView
        horizontal
        tabIndex={0}
        className="w-full"
        contentContainerClassName="grow justify-around gap-2 p-3 min-[360px]:gap-4"
      >
        {matches.map(({ likedMm, exactMm }, place) => (
          <ExactFigure key={likedMm} likedMm={likedMm} exactMm={exactMm} urgent={place < FIGURES_IN_SIGHT} />
        ))}
      </ScrollView>
    </ResultCard>
  );
}
