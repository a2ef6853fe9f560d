import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

const TYPING_PAUSE_MS = 700;

/** Speaks text through VoiceOver once it settles. Android and browsers announce aria-live regions by themselves. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (!text || Platform.OS !== "ios") return undefined;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
