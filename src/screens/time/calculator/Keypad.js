import { View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { joinClasses } from "#utils/joinClasses";

const ROWS = ["C⌫÷", "789×", "456−", "123+", ":0.="].map((row) => [...row]);

const OPERATOR = { box: "border border-accent/20 bg-accent-tint", text: "text-accent" };
const KEYS = {
  C: { label: "Clear", title: "Clear", wide: true, box: "bg-track", text: "text-xl font-bold" },
  "⌫": { label: "Backspace", icon: "backspace-outline", box: "bg-track" },
  "÷": { label: "Divide", ...OPERATOR },
  "×": { label: "Multiply", ...OPERATOR },
  "−": { label: "Minus", ...OPERATOR },
  "+": { label: "Plus", ...OPERATOR },
  "=": { label: "Equals", box: "bg-accent", text: "text-on-accent" },
  ":": { label: "Colon", text: "font-black" },
  ".": { label: "Decimal point", text: "font-black" },
};

function Key({ symbol, onKey }) {
  const { label = symbol, title = symbol, icon, wide, box, text } = KEYS[symbol] ?? {};
  return (
    <View className={joinClasses("p-[3px] min-[360px]:p-1", wide ? "w-1/2" : "w-1/4")}>
      <Touchable
        repeats
        label={label}
        haptic="light"
        // A press in the gap between two keys still counts.
        hitSlop={3}
        className={joinClasses("flex-1 items-center justify-center rounded-well bg-card", box)}
        onPress={() => onKey(symbol)}
      >
        {icon ? (
          <GlyphIcon name={icon} size={28} />
        ) : (
          <ThemedText maxFontSizeMultiplier={1.15} className={joinClasses("text-3xl font-semibold", text)}>
            {title}
          </ThemedText>
        )}
      </Touchable>
    </View>
  );
}

/** Its rows share whatever height the display leaves. */
export default function Keypad({ onKey }) {
  return (
    <View role="group" aria-label="Keypad" className="-m-[3px] max-h-[600px] flex-[7] min-[360px]:-m-1">
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-1 flex-row">
          {row.map((symbol) => (
            <Key key={symbol} symbol={symbol} onKey={onKey} />
          ))}
        </View>
      ))}
    </View>
  );
}
