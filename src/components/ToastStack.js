import { useEffect } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { useServices, useSlice } from "#hooks/useServices";
import ThemedText from "./ThemedText";

// Long enough to be read.
const lifeMs = (message) => Math.max(3000, 70 * message.length);

function Toast({ message, onExpire }) {
  const palette = useSlice(useServices().overlays, (state) => state.palette);
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => onExpire(message), lifeMs(message));
    return () => clearTimeout(timer);
  }, [message, onExpire]);
  return (
    <View
      className="max-w-full rounded-sheet border border-white/20 bg-night-card px-5 py-3"
      style={palette && { backgroundColor: palette.card, borderColor: palette.thumb }}
    >
      <ThemedText variant="label" className="text-center text-white" style={palette && { color: palette.ink }}>
        {message}
      </ThemedText>
    </View>
  );
}

function Toasts({ overLayers }) {
  const { messages, floors, expire } = useSlice(useServices().toasts, (state) => state);
  const { bottom } = useSafeAreaInsets();
  const floor = overLayers ? 0 : Object.values(floors).reduce((sum, height) => sum + height, 0);
  return (
    <View className="items-center gap-2 px-4" style={{ paddingBottom: bottom + floor + 12 }}>
      {messages.map((message) => (
        <Toast key={message} message={message} onExpire={expire} />
      ))}
    </View>
  );
}

/** Low on the screen, clear of titles, badges and answers, and above the keyboard. One `overLayers` serves sheets. */
export default function ToastStack({ overLayers = false }) {
  const { toasts, overlays } = useServices();
  const any = useSlice(toasts, ({ messages }) => messages.length > 0);
  const layered = useSlice(overlays, ({ layers }) => layers.length > 0);
  return (
    <KeyboardAvoidingView role="status" aria-live="polite" behavior="padding" style={styles.stack}>
      {any && layered === overLayers && <Toasts overLayers={overLayers} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stack: { position: "absolute", inset: 0, justifyContent: "flex-end", pointerEvents: "none" },
});
