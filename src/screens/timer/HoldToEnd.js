import { useState } from "react";
import { Animated, Pressable, StyleSheet } from "react-native";
import ConfirmModal from "#components/ConfirmModal";
import ThemedText from "#components/ThemedText";
import { usePalette } from "#hooks/usePalette";
import { useDevices } from "#hooks/useServices";
import { withOpacity } from "#theme/tokens";

const HOLD_MS = 1000;
const ACTIVATE = [{ name: "activate" }];

/** Fills while it is held, and a tap does nothing. A screen reader or a keyboard cannot hold, so it is asked instead. */
export default function HoldToEnd({ onEnd }) {
  const { haptics } = useDevices();
  const backgroundColor = withOpacity(usePalette().accent, 0.3);
  const [filled] = useState(() => new Animated.Value(0));
  const [asking, setAsking] = useState(false);
  const fill = (toValue, duration) => Animated.timing(filled, { toValue, duration, useNativeDriver: false }).start();
  const ask = () => setAsking(true);

  function end() {
    haptics.medium();
    onEnd();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Hold to end"
        accessibilityActions={ACTIVATE}
        onAccessibilityAction={ask}
        onAccessibilityTap={ask}
        // A browser counts no clicks in a press that no pointer made.
        onPress={(event) => event?.detail === 0 && ask()}
        onPressIn={() => fill(1, HOLD_MS)}
        onPressOut={() => fill(0, 150)}
        delayLongPress={HOLD_MS}
        onLongPress={end}
        className="min-h-20 w-28 items-center justify-center overflow-hidden rounded-card border border-accent/30 bg-accent-tint px-2"
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor, transformOrigin: "left", transform: [{ scaleX: filled }] },
          ]}
        />
        <ThemedText variant="strong" selectable={false} maxFontSizeMultiplier={1.4} className="text-center text-accent">
          Hold to end
        </ThemedText>
      </Pressable>
      {asking && (
        <ConfirmModal
          title="End this timer?"
          message="It cannot be taken up again."
          icon="timer-outline"
          confirmTitle="End it"
          cancelTitle="Keep it"
          onConfirm={end}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
