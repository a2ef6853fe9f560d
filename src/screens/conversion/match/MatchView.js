import { createContext, useContext, useDeferredValue } from "react";
import { FlatList, View } from "react-native";
import ActionBar from "#components/ActionBar";
import PinnedAnswer from "#components/PinnedAnswer";
import { usePageScrolling } from "#hooks/usePageScrolling";
import { PurposeCard } from "#screens/conversion/PurposeChoice";
import { useMeasure } from "#screens/conversion/useMeasure";
import ExactResult from "./ExactResult";
import KitCameraCard from "./KitCameraCard";
import NearLensesCard from "./NearLensesCard";
import QuestionCard from "./QuestionCard";
import SaveKitButton from "./SaveKitButton";
import { useKit } from "./useKit";
import { useQuestion } from "./useQuestion";

// The question lies inside the list of lenses. It gets there this way, so that a tap on it skips the list.
const HeaderContext = createContext(null);

const Header = () => useContext(HeaderContext);

function KitList({ kit: { gate, matches, ticked, tick } }) {
  return (
    <FlatList
      strictMode
      {...usePageScrolling()}
      data={matches}
      keyExtractor={({ likedMm }) => String(likedMm)}
      initialNumToRender={4}
      windowSize={3}
      ListHeaderComponent={Header}
      renderItem={({ item, index }) => <NearLensesCard match={item} gate={gate} ticked={ticked[index]} onTick={tick} />}
    />
  );
}

export default function MatchView({ address, onMode }) {
  const question = useQuestion(address);
  const { from, to, liked } = question;
  const measure = useMeasure(address, to);
  const asked = { from, to, liked: to ? liked : [], basis: measure.basis };
  // The exact figures are painted first, and the lenses near them follow.
  const kit = useKit(useDeferredValue(asked));

  const answer = <ExactResult {...asked} />;
  const header = (
    <View className="gap-3">
      <PinnedAnswer inline>{answer}</PinnedAnswer>
      <QuestionCard question={question} measure={measure} />
      <PurposeCard measure={measure} gates={from && to && [from, to]} />
      {kit.cameras.length > 1 && <KitCameraCard kit={kit} />}
    </View>
  );
  return (
    <>
      <PinnedAnswer>{answer}</PinnedAnswer>
      <HeaderContext value={header}>
        <KitList kit={kit} />
      </HeaderContext>
      <ActionBar>
        <SaveKitButton kit={kit} onSaved={() => onMode("compare")} />
      </ActionBar>
    </>
  );
}
