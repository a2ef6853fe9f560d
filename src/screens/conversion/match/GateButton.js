import { useState } from "react";
import { View } from "react-native";
import GatePickerModal from "#components/GatePickerModal";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";

const LONG_NAME = 18;

/** One end of the match. */
export default function GateButton({ purpose, gate, setName, ...picker }) {
  const name = setName ?? gate?.name ?? "Choose";
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Touchable
        label={`${purpose}: ${name}`}
        className="flex-1 self-stretch rounded-field bg-well px-3 py-2"
        onPress={() => setPicking(true)}
      >
        <View className="flex-row items-center justify-between">
          <ThemedText variant="caption">{purpose}</ThemedText>
          <GlyphIcon name="chevron-down" tone="accent" size={16} />
        </View>
        <ThemedText variant="strong" maxFontSizeMultiplier={1.4} className={name.length > LONG_NAME && "text-sm"}>
          {name}
        </ThemedText>
      </Touchable>
      {picking && (
        <GatePickerModal
          title={`Match ${purpose.toLowerCase()}`}
          chosen={gate}
          onClose={() => setPicking(false)}
          {...picker}
        />
      )}
    </>
  );
}
