import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { useServices, useSlice } from "#hooks/useServices";
import ThemedText from "./ThemedText";

const TOAST_MS = 3000;

function Toast({ message, onExpire }) {
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => onExpire(message), TOAST_MS);
    return () => clearTimeout(timer);
  }, [message, onExpire]);
  return (
    <View className="max-w-full rounded-sheet border border-white/20 bg-night-card px-5 py-3">
      <ThemedText variant="label" className="text-center text-white">
        {message}
      </ThemedText>
    </View>
  );
}

/** At the top, where neither the keyboard nor a thumb on the shutter hides it. */
export default function ToastStack() {
  const { messages, expire } = useSlice(useServices().toasts, (state) => state);
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="status"
      aria-live="polite"
      className="absolute left-4 right-4 items-center gap-2"
      style={{ top: top + 9, pointerEvents: "none" }}
    >
      {messages.map((message) => (
        <Toast key={message} message={message} onExpire={expire} />
      ))}
    </View>
  );
}
