import { useIsFocused, useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Button from "#components/Button";
import Card from "#components/Card";
import Notice from "#components/Notice";
import ThemedText from "#components/ThemedText";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { useApply } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { carriedOn, cutShort, isProcess, needsTap, neverPaused, paused } from "#photography/timer/countdown";
import { addressOf } from "#photography/timer/processes";
import { moveTimer, setTimer } from "#photography/timer/records";
import { stepCaption, titleOf, totalText } from "#photography/timer/words";
import { DOUBLE_TAP } from "#state/tapGuard";
import Dial from "./Dial";
import FinishedActions from "./FinishedActions";
import GloveButton from "./GloveButton";
import HoldToEnd from "./HoldToEnd";
import ReachNotice from "./ReachNotice";
import StepList from "./StepList";
import TimerPage from "./TimerPage";
import { useSoundHeldBack, useStanding } from "./useTimer";

const MAIN_TITLES = { leadIn: "Pause", running: "Pause", paused: "Start", waiting: "Next step" };

/** A timer from its lead-in until it is put away. */
export default function RunningView({ timer, onDone }) {
  const { devices, taps } = useServices();
  const navigation = useNavigation();
  const apply = useApply();
  const { standing, advice } = useStanding(timer, useIsFocused());
  const heldBack = useSoundHeldBack(standing);
  const { phase, index } = standing;
  const ended = phase === "ended";
  const stopped = needsTap(standing);
  useAnnouncement(ended ? advice.prompt : stepCaption(timer, standing));

  function touch(move) {
    const now = devices.clock.now();
    // On targets this large, the two halves of a double tap can land far apart.
    if (Math.abs(now - timer.touchedAt) >= DOUBLE_TAP.ms) apply(moveTimer(move, now));
  }

  function end() {
    const remains = cutShort(timer, devices.clock.now());
    apply(setTimer(remains));
    if (!remains) navigation.setParams(addressOf(timer));
  }

  const actions = ended ? (
    <FinishedActions timer={timer} onDone={onDone} />
  ) : (
    <>
      <GloveButton title={MAIN_TITLES[phase]} onPress={() => touch(stopped ? carriedOn : paused)} />
      <HoldToEnd onEnd={end} />
    </>
  );

  return (
    // In the dark no button can be found, so a touch that none of them takes sets a process going again.
    <View
      testID="timer-screen"
      className="flex-1 web:select-none"
      onStartShouldSetResponder={() => stopped && isProcess(timer)}
      onResponderRelease={(event) => taps.getState().admits(event) && touch(carriedOn)}
    >
      <TimerPage title={titleOf(timer)} actions={actions}>
        {heldBack && <Notice tone="warning" title="No sound until you tap this page" />}
        <Dial timer={timer} standing={standing} advice={advice} />
        {phase === "paused" && (
          <Button
            variant="quiet"
            icon="arrow-undo"
            title="Undo, and catch up"
            className="self-center"
            onPress={() => touch(neverPaused)}
          />
        )}
        {isProcess(timer) && (
          <Card className="py-1.5">
            <StepList steps={timer.steps} inHand={ended ? timer.steps.length : index} />
          </Card>
        )}
        {isProcess(timer) && !ended && (
          <ThemedText tabular variant="caption" testID="time-to-go" className="text-center">
            {`${totalText(timer, standing)} to go`}
          </ThemedText>
        )}
        {!ended && <ReachNotice />}
      </TimerPage>
    </View>
  );
}
