import { useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import PageColumn from "#components/PageColumn";
import { useSaved } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { hasEnded } from "#photography/timer/countdown";
import { storedTimer } from "#photography/timer/records";
import { conduct } from "./conduct";
import RunningBar from "./RunningBar";
import { useTimerKit } from "./useTimer";

/** What goes with a timer from screen to screen: its sounds and alarms, and its bar. */
export default function TimerCompanion({ barShown, ground, onOpen }) {
  const { saved, devices } = useServices();
  const { bottom } = useSafeAreaInsets();
  const timer = useSaved(storedTimer);
  const [mountedAt] = useState(devices.clock.now);
  const kit = useTimerKit(!barShown || !timer || !hasEnded(timer, mountedAt));
  useEffect(() => (kit ? conduct(saved, devices, kit) : undefined), [saved, devices, kit]);

  if (!barShown || !timer) return null;
  return (
    <View role="complementary" className="bg-page" style={{ paddingBottom: bottom, ...ground }}>
      <PageColumn className="pb-1.5 pt-1">
        <RunningBar timer={timer} onOpen={onOpen} />
      </PageColumn>
    </View>
  );
}
