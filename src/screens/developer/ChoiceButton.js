import { useState } from "react";
import GlyphIcon from "#components/GlyphIcon";
import PickerModal from "#components/PickerModal";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";

/** Beside a field whose units are too many for a switch: it shows the `title` of the one in use, and opens the rest. */
export default function ChoiceButton({ purpose, title, ...picker }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Touchable
        label={`${purpose}: ${title}`}
        className="-ml-1 max-w-[45%] flex-row items-center gap-1 self-stretch rounded-field bg-well px-3"
        onPress={() => setPicking(true)}
      >
        <ThemedText variant="label" maxFontSizeMultiplier={1.4} className="shrink font-bold text-accent">
          {title}
        </ThemedText>
        <GlyphIcon name="chevron-down" tone="accent" size={14} />
      </Touchable>
      {picking && <PickerModal {...picker} title={purpose} onClose={() => setPicking(false)} />}
    </>
  );
}
