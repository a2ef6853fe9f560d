import { Text } from "react-native";
import { joinClasses } from "#utils/joinClasses";

const VARIANTS = {
  title: "text-xl font-extrabold text-ink",
  heading: "text-base font-extrabold text-ink",
  strong: "text-base font-bold text-ink",
  body: "text-sm text-ink",
  label: "text-sm font-semibold text-ink",
  caption: "text-xs font-medium text-muted",
};

const TABULAR = { fontVariant: ["tabular-nums"] };

export default function ThemedText({ variant = "body", tabular, className, style, ...props }) {
  return (
    <Text
      className={joinClasses("web:min-w-0", VARIANTS[variant], className)}
      style={tabular ? { ...TABULAR, ...style } : style}
      {...props}
    />
  );
}
