import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

// A phone that cannot vibrate has nothing to report.
const impact = (style) => () => void impactAsync(style).catch(() => {});

export const haptics = { light: impact(ImpactFeedbackStyle.Light), medium: impact(ImpactFeedbackStyle.Medium) };
