import { View } from "react-native";
import { joinClasses } from "#utils/joinClasses";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

function Segment({ value, title, label, content, chosen, tabs, compact, wraps, onChange }) {
  return (
    <Touchable
      {...(tabs ? { role: "tab", "aria-selected": chosen } : { role: "radio", "aria-checked": chosen })}
      label={label}
      haptic="light"
      onPress={() => onChange(value)}
      className={joinClasses("px-0.5 py-1", wraps ? "max-w-full grow" : !compact && "flex-1")}
    >
      <View
        className={joinClasses(
          "grow items-center justify-center rounded-thumb py-1.5",
          compact || wraps ? "px-2.5" : "px-0.5",
          chosen && "bg-thumb",
        )}
      >
        <ThemedText
          variant="label"
          maxFontSizeMultiplier={1.4}
          className={joinClasses("text-center", wraps && "max-w-full", !chosen && "text-muted")}
        >
          {title}
        </ThemedText>
        {content}
      </View>
    </Touchable>
  );
}

/**
 * One choice among a few. An option is { value, title }, with an optional spoken `label` and `content` under its
 * title. `tabs` is for switching views; `compact` sizes the control to its titles; one that `wraps` takes any number
 * of options. `children` follow them in the track.
 */
export default function Segments({ label, options, value, onChange, tabs, compact, wraps, children }) {
  return (
    <View
      role={tabs ? "tablist" : "radiogroup"}
      aria-label={label}
      className={joinClasses("flex-row rounded-track bg-track px-0.5", wraps && "flex-wrap")}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          {...option}
          {...{ tabs, compact, wraps, onChange }}
          chosen={option.value === value}
        />
      ))}
      {children}
    </View>
  );
}
