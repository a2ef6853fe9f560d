import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Card from "#components/Card";
import ConfirmModal from "#components/ConfirmModal";
import Field from "#components/Field";
import ListRow from "#components/ListRow";
import ThemedText from "#components/ThemedText";
import { usePalette } from "#hooks/usePalette";
import { useResumed } from "#hooks/useResumed";
import { useApply, useSaved } from "#hooks/useSaved";
import { useDevices } from "#hooks/useServices";
import { replaceTimer } from "#photography/sheets/batches";
import { atTheStart, hasEnded, isProcess, started } from "#photography/timer/countdown";
import { addressText, readExposureTime, readStepTime } from "#photography/timer/inputs";
import { exposurePlan, processPlan, processWith } from "#photography/timer/processes";
import { readyAdvice, titleOf } from "#photography/timer/words";
import { spelledTime } from "#utils/timeText";
import Dial from "./Dial";
import GloveButton from "./GloveButton";
import ProcessCards from "./ProcessCards";
import ReachNotice from "./ReachNotice";
import RunningBar from "./RunningBar";
import SoundsModal from "./SoundsModal";
import TimerPage from "./TimerPage";

/** A timer that is loaded and not yet started. `other` is one that it would replace. */
export default function ReadyView({ params, other }) {
  const { clock } = useDevices();
  const navigation = useNavigation();
  const palette = usePalette();
  const apply = useApply();
  const developing = isProcess({ params });
  const timeField = developing ? "develop" : "exposure";
  const [left, edit] = useResumed("timer", () => params.seconds && { [timeField]: addressText(params.seconds) });
  const own = useSaved((state) => state.processes);
  const process = processWith(left.processId, own);
  const { value: seconds, error, offers } = (developing ? readStepTime : readExposureTime)(left[timeField]);
  const plan = developing
    ? processPlan(params, seconds, { ...process, ...left.choices })
    : exposurePlan(params, seconds);
  const [timeNeeded] = useState(!params.seconds || !seconds);
  const [changing, setChanging] = useState(false);
  const [modal, setModal] = useState(null);
  const close = () => setModal(null);
  const start = () => apply(replaceTimer(started(plan, clock.now()), clock.now()));
  const askOrStart = () => (other && !hasEnded(other, clock.now()) ? setModal("replace") : start());

  // Under both a field and the dial, it would be off a small screen.
  const reach = <ReachNotice asks={!other} />;
  const field = (
    <Field
      label={developing ? "Development time" : "Exposure time"}
      keypad="symbols"
      autoFocus={changing}
      value={left[timeField]}
      error={error}
      offers={offers}
      hint={seconds ? `That is ${spelledTime(seconds)}.` : "Such as 45 s, 7:30 or 10 min."}
      onChangeText={(text) => edit({ [timeField]: text })}
    />
  );

  return (
    <TimerPage title={titleOf(plan)} actions={<GloveButton title="Start" disabled={!seconds} onPress={askOrStart} />}>
      {other && <RunningBar timer={other} palette={palette} onOpen={() => navigation.replace("Timer")} />}
      {timeNeeded && <Card>{field}</Card>}
      {timeNeeded && reach}
      <Dial timer={plan} standing={atTheStart(plan)} advice={seconds && readyAdvice(plan)} />
      {seconds < 1 && (
        <ThemedText className="text-center text-muted">
          Under a second, a shutter’s own speeds are surer than a hand.
        </ThemedText>
      )}
      {!timeNeeded && reach}
      {developing && <ProcessCards process={process} plan={plan} choices={left.choices} onEdit={edit} />}
      <Card className="gap-1.5 py-2">
        {changing && field}
        {!changing && !timeNeeded && (
          <ListRow
            title="Change the time"
            icon="create-outline"
            className="border-b border-track pb-1.5"
            onPress={() => setChanging(true)}
          />
        )}
        <ListRow title="Hear the sounds" icon="volume-high-outline" onPress={() => setModal("sounds")} />
      </Card>
      {(developing || left.dimRed) && (
        <ThemedText variant="caption" className="text-center">
          Any screen can fog film, even in dim red. Keep it covered while film is out.
        </ThemedText>
      )}
      {modal === "sounds" && <SoundsModal plan={plan} onClose={close} />}
      {modal === "replace" && other && (
        <ConfirmModal
          title="End the other timer?"
          message={`“${titleOf(other)}” has not finished, and only one can run at a time.`}
          icon="timer-outline"
          confirmTitle="End it and start"
          cancelTitle="Keep it"
          onConfirm={start}
          onClose={close}
        />
      )}
    </TimerPage>
  );
}
