import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import NewSheetModal from "#components/sheets/NewSheetModal";
import ThemedText from "#components/ThemedText";
import { useBatch } from "#hooks/useBatch";
import { useResumedField } from "#hooks/useResumed";
import { useApply, useSaved } from "#hooks/useSaved";
import { finishBatch, runOf } from "#photography/sheets/batches";
import { notedFor, sheetOfTimer } from "#photography/sheets/exposed";
import { developmentLine, markTitle, notedText, shutterText } from "#photography/sheets/words";
import { isProcess } from "#photography/timer/countdown";
import { addressOf } from "#photography/timer/processes";
import GloveButton from "./GloveButton";

const Remark = (props) => (
  <ThemedText variant="caption" maxFontSizeMultiplier={1.4} className="w-full text-center" {...props} />
);

/** `quiet` leaves the lead to a button above these. */
function DoneAndAgain({ timer, quiet, onDone }) {
  const navigation = useNavigation();
  return (
    <>
      <GloveButton quiet={quiet} title="Done" onPress={() => onDone(navigation.goBack)} />
      <GloveButton minor title="Again" onPress={() => navigation.replace("Timer", addressOf(timer))} />
    </>
  );
}

function AfterExposure({ timer, onDone }) {
  const sheets = useSaved((state) => state.sheets);
  const [noting, setNoting] = useState(false);
  const known = sheetOfTimer(timer);
  const noted = notedFor(sheets, timer);
  const [first] = noted;
  const retimed = first && !first.timedAt && first.exposedS !== known.exposedS;
  return (
    <>
      {first && (
        <Remark>{notedText(noted) + (retimed ? ` Done makes its time ${shutterText(known.exposedS)}.` : "")}</Remark>
      )}
      <GloveButton
        wide
        quiet={Boolean(first)}
        title={first ? "Note another sheet" : "Note this sheet"}
        onPress={() => setNoting(true)}
      />
      <DoneAndAgain timer={timer} quiet={!first} onDone={onDone} />
      {noting && <NewSheetModal known={known} onClose={() => setNoting(false)} />}
    </>
  );
}

function AfterProcess({ timer, onDone }) {
  const navigation = useNavigation();
  const apply = useApply();
  const [unit] = useResumedField("adjust", "temperatureUnit");
  const batch = useBatch(timer.params);
  const run = runOf(timer);

  function mark() {
    apply(finishBatch({ id: batch.id, run, sheets: batch.chosen }), "Marked developed");
    onDone(() => navigation.popTo("Sheets"));
  }

  return (
    <>
      {batch && <Remark>{developmentLine(run, unit)}</Remark>}
      {batch && <GloveButton wide title={markTitle(batch.chosen)} onPress={mark} />}
      <DoneAndAgain timer={timer} quiet={Boolean(batch)} onDone={onDone} />
    </>
  );
}

/** What can follow a timer that has ended. `onDone(leave)` puts it away, and then leaves the screen that way. */
export default function FinishedActions(props) {
  return isProcess(props.timer) ? <AfterProcess {...props} /> : <AfterExposure {...props} />;
}
