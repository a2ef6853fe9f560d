import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import CardSlice from "#components/CardSlice";
import ListRow from "#components/ListRow";
import SheetTicksModal from "#components/sheets/SheetTicksModal";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { useResumedField } from "#hooks/useResumed";
import { useApply } from "#hooks/useSaved";
import { useDevices } from "#hooks/useServices";
import { stepText } from "#photography/darkroom/words";
import { beginBatch } from "#photography/sheets/batches";
import { markDeveloped } from "#photography/sheets/notebook";
import { amountText, developmentLine, groupTitle, lineOf, markTitle } from "#photography/sheets/words";
import { newId } from "#utils/changes";
import { dayText } from "#utils/timeText";

function WaitingHeading({ sheets }) {
  const { clock } = useDevices();
  const navigation = useNavigation();
  const apply = useApply();
  const [marking, setMarking] = useState(false);
  const title = groupTitle(sheets[0]);

  function develop() {
    const batch = newId();
    apply(beginBatch(batch, sheets));
    // With no N, the normal time is safer than whatever step was last used.
    navigation.navigate("Time", { mode: "adjust", n: String(sheets[0].n ?? 0), batch });
  }

  return (
    <ListRow
      title={title}
      subtitle={amountText(sheets)}
      icon={null}
      accessibilityHint="Marks them developed without the timer"
      onPress={() => setMarking(true)}
    >
      <Touchable
        label="Develop"
        accessibilityHint={title}
        className="justify-center rounded-full bg-accent-tint px-4"
        onPress={develop}
      >
        <ThemedText variant="label" maxFontSizeMultiplier={1.4} className="font-bold text-accent">
          Develop
        </ThemedText>
      </Touchable>
      {marking && (
        <SheetTicksModal
          title="Already developed?"
          sheets={sheets}
          ticked={sheets}
          actionTitle={markTitle}
          onChoose={(chosen) => apply(markDeveloped(chosen, { at: clock.now() }), "Marked developed")}
          onClose={() => setMarking(false)}
        />
      )}
    </ListRow>
  );
}

function DevelopedHeading({ sheets }) {
  const [unit] = useResumedField("adjust", "temperatureUnit");
  const [{ n, developed }] = sheets;
  const otherStep = developed.n != null && developed.n !== n && `developed as ${stepText(developed.n)}`;
  const lines = [lineOf(amountText(sheets), dayText(developed.at), otherStep), developmentLine(developed, unit)];
  return <ListRow title={groupTitle(sheets[0])} subtitle={lines.filter(Boolean).join("\n")} />;
}

export default function GroupHeading({ sheets }) {
  return (
    <CardSlice first>
      {sheets[0].developed ? <DevelopedHeading sheets={sheets} /> : <WaitingHeading sheets={sheets} />}
    </CardSlice>
  );
}
