import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { joinClasses } from "#utils/joinClasses";

/** A two-line button over the picture. `name` says what it is to a screen reader; `end` aligns it to the right. */
export default function CornerBadge({ name, title, subtitle, end, testID, ...button }) {
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <Touchable
      repeats
      label={`${name}: ${title}, ${subtitle}`}
      haptic="light"
      className={joinClasses(
        "rounded-well border border-white/25 bg-black/75 px-3 py-1",
        end ? "max-w-[60%]" : "shrink",
      )}
      {...button}
    >
      <ThemedText
        {...line}
        tabular
        testID={testID}
        className={joinClasses("select-none text-lg font-extrabold text-white", end && "text-right")}
      >
        {title}
      </ThemedText>
      <ThemedText
        {...line}
        tabular
        variant="caption"
        className={joinClasses("select-none text-white/80", end && "text-right")}
      >
        {subtitle}
      </ThemedText>
    </Touchable>
  );
}
