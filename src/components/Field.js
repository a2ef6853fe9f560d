import { useEffect, useRef, useState } from "react";
import { Platform, TextInput, useWindowDimensions, View } from "react-native";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { MAX_HELD_LENGTH } from "#utils/addressParams";
import { joinClasses } from "#utils/joinClasses";
import Offers from "./Offers";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const KEYPADS = {
  decimal: "decimal-pad",
  // Digits with / : and letters. Android's password layout is its only one with all of them and no suggestions.
  symbols: Platform.select({ ios: "numbers-and-punctuation", android: "visible-password" }),
  text: "default",
};

// In a browser, a press on a button would take the focus, and the keyboard with it.
const KEEP_FOCUS = Platform.select({ web: { tabIndex: -1, onMouseDown: (event) => event.preventDefault() } });

/** A decimal pad has the largest keys, but no slash, quote, plus or letter. */
function KeypadSwitch({ keypad, raised, onSwitch }) {
  const decimal = keypad === "decimal";
  return (
    <Touchable
      {...KEEP_FOCUS}
      label={decimal ? "More keys" : "Number pad"}
      className={joinClasses(
        "absolute items-end",
        raised ? "-right-1.5 -top-3.5" : "bottom-0 right-0 justify-end p-1.5",
      )}
      onPress={() => onSwitch(decimal ? "symbols" : "decimal")}
    >
      <View className="rounded-thumb bg-accent-tint px-1.5 py-1">
        <ThemedText maxFontSizeMultiplier={1.2} className="text-2xs font-bold text-accent">
          {decimal ? "a/b" : "123"}
        </ThemedText>
      </View>
    </Touchable>
  );
}

/**
 * A labelled input with its unit, and its error or `hint` beneath. `offers` are a reader's: a tap on one types it.
 * `beside` is a control that shares its row. A `narrow` field keeps its keypad switch clear of the text.
 */
export default function Field({
  label,
  unit,
  error,
  hint,
  offers,
  keypad = "decimal",
  beside,
  narrow,
  className,
  onBlur,
  ...input
}) {
  const { fontScale } = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  const [switchedKeypad, switchKeypad] = useState(null);
  const [labelHeight, setLabelHeight] = useState(18 * fontScale);
  const textInput = useRef(null);
  const refocusing = useRef(false);
  const numeric = keypad !== "text";
  useAnnouncement(error);

  // An open keyboard keeps its layout until its field is focused again.
  useEffect(() => {
    if (!switchedKeypad) return;
    refocusing.current = true;
    textInput.current.blur();
    textInput.current.focus();
  }, [switchedKeypad]);

  function gainFocus() {
    refocusing.current = false;
    setFocused(true);
  }

  function loseFocus() {
    if (refocusing.current) return;
    setFocused(false);
    switchKeypad(null);
    onBlur?.();
  }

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
            {unit ? (
              <ThemedText variant="caption" className="shrink-0">
                {unit}
              </ThemedText>
            ) : null}
          </View>
          <TextInput
            ref={textInput}
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={unit}
            keyboardType={KEYPADS[switchedKeypad ?? keypad]}
            returnKeyType="done"
            autoCapitalize={numeric ? "none" : "sentences"}
            autoComplete="off"
            autoCorrect={false}
            selectTextOnFocus={numeric && !switchedKeypad}
            maxLength={MAX_HELD_LENGTH}
            onFocus={gainFocus}
            onBlur={loseFocus}
            className={joinClasses(
              "relative min-h-14 w-full px-3 pb-1 font-semibold text-ink placeholder:text-muted web:outline-none web:placeholder-shown:text-ink",
              numeric ? "text-[24px]" : "text-[18px]",
            )}
            style={{ paddingTop: labelHeight + 5 }}
            {...input}
          />
          {focused && keypad === "decimal" && (
            <KeypadSwitch keypad={switchedKeypad ?? keypad} raised={narrow} onSwitch={switchKeypad} />
          )}
        </View>
        {beside}
      </View>
      {error ? (
        <ThemedText variant="caption" role="alert" aria-live="polite" className="text-error">
          {error}
        </ThemedText>
      ) : null}
      {hint && !error ? <ThemedText variant="caption">{hint}</ThemedText> : null}
      {offers?.length > 0 && <Offers offers={offers} onTake={({ text }) => input.onChangeText(text)} />}
    </View>
  );
}
