import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Whether the system asks for reduced motion. */
export function useCalmMotion() {
  const [calm, setCalm] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setCalm(true));
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setCalm);
    return () => subscription?.remove();
  }, []);
  return calm;
}
