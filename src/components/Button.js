import { joinClasses } from "#utils/joinClasses";
import GlyphIcon from "./GlyphIcon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { box: "bg-accent", text: "text-on-accent", tone: "on-accent" },
  tinted: { box: "border border-accent/20 bg-accent-tint", text: "text-accent", tone: "accent" },
  quiet: { box: "bg-track", text: "text-ink", tone: "ink" },
  danger: { box: "border border-error/20 bg-error-tint", text: "text-error", tone: "error" },
};

export default function Button({ title, icon, variant = "primary", className, ...props }) {
  const { box, text, tone } = VARIANTS[variant];
  return (
    <Touchable
      label={title}
      className={joinClasses(
        "min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-well px-4 py-2",
        box,
        className,
      )}
      {...props}
    >
      {icon && <GlyphIcon name={icon} tone={tone} />}
      <ThemedText variant="strong" className={joinClasses("shrink text-center", text)}>
        {title}
      </ThemedText>
    </Touchable>
  );
}
