import { useDeferredValue } from "react";
import { View } from "react-native";
import ActionBar from "#components/ActionBar";
import LongList from "#components/LongList";
import PinnedAnswer from "#components/PinnedAnswer";
import { PurposeCard } from "#screens/conversion/PurposeChoice";
import { useMeasure } from "#screens/conversion/useMeasure";
import ExactResult from "./ExactResult";
import KitCameraCard from "./KitCameraCard";
import NearLensesCard from "./NearLensesCard";
import QuestionCard from "./QuestionCard";
import SaveKitButton from "./SaveKitButton";
import { useKit } from "./useKit";
import { useQuestion } from "./useQuestion";

function KitList({ kit: { gate, matches, ticked, tick }, children }) {
  return (
    <LongList
      header={<View className="gap-3">{children}</View>}
      data={matches}
      keyExtractor={({ likedMm }) => String(likedMm)}
      initialNumToRender={4}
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
  return (
    <>
      <PinnedAnswer>{answer}</PinnedAnswer>
      <KitList kit={kit}>
        <PinnedAnswer inline>{answer}</PinnedAnswer>
        <QuestionCard question={question} measure={measure} />
        <PurposeCard measure={measure} gates={from && to && [from, to]} />
        {kit.cameras.length > 1 && <KitCameraCard kit={kit} />}
      </KitList>
      <ActionBar>
        <SaveKitButton kit={kit} onSaved={() => onMode("compare")} />
      </ActionBar>
    </>
  );
}
