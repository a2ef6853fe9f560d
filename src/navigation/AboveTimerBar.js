import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { deferred } from "#components/deferred";
import FaultBoundary from "#components/FaultBoundary";
import { useSaved } from "#hooks/useSaved";
import { storedTimer } from "#photography/timer/records";
import { LATER_SCREENS } from "./routes";

const TimerCompanion = deferred(LATER_SCREENS, "TimerCompanion");

/** Keeps the screens above a timer's bar, which then clears the home bar for them. `ground` styles the strip under it. */
export default function AboveTimerBar({ onTimerScreen, ground, onOpen, children }) {
  const insets = useSafeAreaInsets();
  const barShown = useSaved((state) => Boolean(storedTimer(state))) && !onTimerScreen;
  return (
    <View className="flex-1">
      <SafeAreaInsetsContext value={barShown && insets.bottom ? { ...insets, bottom: 0 } : insets}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
      {(barShown || onTimerScreen) && (
        <FaultBoundary>
          <TimerCompanion barShown={barShown} ground={ground} onOpen={onOpen} />
        </FaultBoundary>
      )}
    </View>
  );
}
