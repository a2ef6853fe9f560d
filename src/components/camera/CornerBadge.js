import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { joinClasses } from "#utils/joinClasses";

// Past these lengths a line is set smaller. It wraps and is never cut, or two names could read the same.
const LONG = { title: 14, subtitle: 24 };

/** A two-line button over the picture. `name` says what it is to a screen reader; `end` aligns it to the right. */
export default function CornerBadge({ name, title, subtitle, end, testID, ...button }) {
  const line = { tabular: true, maxFontSizeMultiplier: 1.3 };
  return (
    <Touchable
      repeats
      label={`${name}: ${title}, ${subtitle}`}
      haptic="light"
      className={joinClasses(
        "self-start rounded-well border border-white/25 bg-black/75 px-3 py-1",
        end ? "max-w-[50%]" : "shrink",
      )}
      {...button}
    >
      <ThemedText
        {...line}
        testID={testID}
        className={joinClasses(
          "select-none font-extrabold text-white",
          title.length > LONG.title ? "text-xs" : "text-lg",
          end && "text-right",
        )}
      >
        {title}
      </ThemedText>
      <ThemedText
        {...line}
        variant="caption"
        className={joinClasses(
          "select-none text-white/80",
          subtitle.length > LONG.subtitle && "text-2xs",
          end && "text-right",
        )}
      >
        {subtitle}
      </ThemedText>
    </Touchable>
  );
}
