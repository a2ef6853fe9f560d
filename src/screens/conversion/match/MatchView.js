import { useDeferredValue } from "react";
import { FlatList, View } from "react-native";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import PinnedAnswer from "#components/PinnedAnswer";
import { usePageScrolling } from "#hooks/usePageScrolling";
import { useApply, useSaved } from "#hooks/useSaved";
import { addLensSet, freeSetName } from "#photography/gear/lensChanges";
import { lensCountText } from "#photography/gear/words";
import { newId } from "#utils/changes";
import ExactResult from "./ExactResult";
import NearLensesCard from "./NearLensesCard";
import QuestionCard from "./QuestionCard";
import { useMatches } from "./useMatches";
import { useQuestion } from "./useQuestion";

export default function MatchView({ address, basis, onBasis, onMode }) {
  const apply = useApply();
  const lensSets = useSaved((state) => state.lensSets);
  const question = useQuestion(address);
  const { from, to: gate } = question;
  const asked = { from, liked: gate ? question.liked : [], gate, basis };
  // The exact figures are painted first, and the lenses near them follow.
  const listed = useDeferredValue(asked);
  const { matches, chosenFor, choose } = useMatches(listed, question);
  // One lens can be the nearest to two focal lengths.
  const kit = [...new Map(matches.flatMap((match) => chosenFor(match) ?? []).map((lens) => [lens.id, lens])).values()];

  function saveKit() {
    const name = freeSetName(lensSets, gate);
    apply(addLensSet({ id: newId(), name, gate: listed.gate, lenses: kit }), `Saved as ${name}`);
    onMode("compare");
  }

  const answer = <ExactResult {...asked} />;
  return (
    <>
      <PinnedAnswer>{answer}</PinnedAnswer>
      <FlatList
        {...usePageScrolling()}
        data={matches.filter(({ ranked }) => ranked)}
        keyExtractor={({ likedMm }) => String(likedMm)}
        initialNumToRender={4}
        windowSize={5}
        ListHeaderComponent={
          <View className="gap-3">
            <PinnedAnswer inline>{answer}</PinnedAnswer>
            <QuestionCard {...{ question, basis, onBasis }} />
          </View>
        }
        renderItem={({ item }) => (
          <NearLensesCard match={item} gate={listed.gate} chosenId={chosenFor(item)?.id} onChoose={choose} />
        )}
      />
      <ActionBar>
        <Button
          className="grow"
          title={kit.length ? `Save ${lensCountText(kit.length)} as a set` : "Choose lenses to save"}
          disabled={!kit.length}
          onPress={saveKit}
        />
      </ActionBar>
    </>
  );
}
