import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import CameraHint from "#components/camera/CameraHint";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { useDevices } from "#hooks/useServices";
import { movementText } from "#photography/framing/movement";

/** The millimetres to set, what the lens's circle allows, and the way back to the centre. */
export default function MovementHint({ movement, circle, onType, onCentre }) {
  const { haptics } = useDevices();
  const title = movementText(movement).replace(/^./, (letter) => letter.toUpperCase());
  const spoken = `${title}. ${circle.text}`;
  useAnnouncement(spoken);
  useEffect(() => {
    if (circle.out) haptics.light();
  }, [circle.out, haptics]);
  return (
    <View aria-live="polite" style={styles.row}>
      <View className="shrink">
        <CameraHint
          testID="movement"
          icon={circle.out ? "warning" : "move"}
          tone={circle.out ? "warning" : "ink"}
          title={title}
          detail={circle.text}
          label={spoken}
          accessibilityHint="Type the rise and shift"
          onPress={onType}
        />
      </View>
      <CameraHint icon={null} tone="accent" title="Centre" onPress={onCentre} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    pointerEvents: "box-none",
    width: "100%",
    flexDirection: "row",
    justifyContent: "center",
    gap: 6,
    paddingBottom: 4,
  },
});
