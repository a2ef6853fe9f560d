import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { usePalette } from "#hooks/usePalette";
import { PALETTES } from "#theme/tokens";
import { joinClasses } from "#utils/joinClasses";

/**
 * A button for a gloved or wet hand. A `minor` one is narrower, a `wide` one has a row to itself, and a `quiet` one is
 * not filled. In dim red none is, to spare the eyes.
 */
export default function GloveButton({ title, minor, wide, quiet = minor, ...props }) {
  const filled = usePalette() !== PALETTES.dimRed && !quiet;
  return (
    <Touchable
      label={title}
      className={joinClasses(
        "min-h-20 items-center justify-center rounded-card border border-accent/30 px-2",
        wide ? "min-h-16 w-full" : minor ? "w-28" : "flex-1",
        filled ? "bg-accent" : "bg-accent-tint",
      )}
      {...props}
    >
      <ThemedText
        variant={minor ? "strong" : "title"}
        maxFontSizeMultiplier={1.4}
        className={joinClasses("text-center", filled ? "text-on-accent" : "text-accent")}
      >
        {title}
      </ThemedText>
    </Touchable>
  );
}
