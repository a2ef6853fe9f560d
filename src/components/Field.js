import { useState } from "react";
import { Platform, TextInput, useWindowDimensions, View } from "react-native";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { joinClasses } from "#utils/joinClasses";
import ThemedText from "./ThemedText";

const KEYPADS = {
  decimal: "decimal-pad",
  // Digits with / : and letters. Android's password layout is its only one with all of them and no suggestions.
  symbols: Platform.select({ ios: "numbers-and-punctuation", android: "visible-password" }),
  text: "default",
};

// Above every limit that a reader enforces: a huge paste is still refused in words, but is never laid out.
const MAX_HELD_LENGTH = 1000;

/** A labelled input with its unit, and its error or `hint` beneath. `beside` is a control that shares its row. */
export default function Field({ label, unit, error, hint, keypad = "decimal", beside, className, ...input }) {
  const { fontScale } = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  const [labelHeight, setLabelHeight] = useState(18 * fontScale);
  const numeric = keypad !== "text";
  useAnnouncement(error);

  return (
    <View className={joinClasses("gap-1.5", className)}>
      <View className="flex-row items-center gap-3">
        <View
          className={joinClasses(
            "flex-1 rounded-field border-2 border-track bg-well",
            focused && "border-accent bg-card",
            (error || input["aria-invalid"]) && "border-error",
          )}
        >
          {/* The input lies over its label, so that the whole box is one target. */}
          <View
            aria-hidden
            className="absolute left-3 right-3 top-1.5 flex-row justify-between gap-1"
            onLayout={(event) => setLabelHeight(event.nativeEvent.layout.height || labelHeight)}
          >
            <ThemedText variant="caption" className="shrink">
              {label}
            </ThemedText>
            {unit ? <ThemedText variant="caption">{unit}</ThemedText> : null}
          </View>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={unit}
            keyboardType={KEYPADS[keypad]}
            returnKeyType="done"
            autoCapitalize={numeric ? "none" : "sentences"}
            autoComplete="off"
            autoCorrect={false}
            selectTextOnFocus={numeric}
            maxLength={MAX_HELD_LENGTH}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            className={joinClasses(
              "relative min-h-14 w-full px-3 pb-1 font-semibold text-ink placeholder:text-muted web:outline-none web:placeholder-shown:text-ink",
              numeric ? "text-[24px]" : "text-[18px]",
            )}
            style={{ paddingTop: labelHeight + 5 }}
            {...input}
          />
        </View>
        {beside}
      </View>
      {error ? (
        <ThemedText variant="caption" role="alert" aria-live="polite" className="text-error">
          {error}
        </ThemedText>
      ) : null}
      {hint && !error ? <ThemedText variant="caption">{hint}</ThemedText> : null}
    </View>
  );
}
