import { useState } from "react";
import GlyphIcon from "#components/GlyphIcon";
import PickerModal from "#components/PickerModal";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { LOAD_SIZES } from "#photography/darkroom/filmLoad";
import { useMixEdits } from "./useMix";

const SECTIONS = { roll: "Rolls", sheet: "Sheets" };
const SIZE_OPTIONS = LOAD_SIZES.map(({ id, name, kind }) => ({
  id,
  title: name,
  section: SECTIONS[kind],
  keywords: `${name} ${kind}s`,
}));

export default function SizeButton({ size }) {
  const { chooseSize } = useMixEdits();
  const title = size?.name ?? "Choose";
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Touchable
        label={`Film size: ${title}`}
        className="-ml-1 max-w-[45%] flex-row items-center gap-1 self-stretch rounded-field bg-well px-3"
        onPress={() => setPicking(true)}
      >
        <ThemedText variant="label" maxFontSizeMultiplier={1.4} className="shrink font-bold text-accent">
          {title}
        </ThemedText>
        <GlyphIcon name="chevron-down" tone="accent" size={14} />
      </Touchable>
      {picking && (
        <PickerModal
          title="Film size"
          options={SIZE_OPTIONS}
          chosenId={size?.id}
          onPick={chooseSize}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
