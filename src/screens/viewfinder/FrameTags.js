import { View } from "react-native";
import { uprightStyle } from "#components/camera/UprightLayer";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { placeTags } from "#photography/framing/frameTags";
import { focalText } from "#photography/gear/words";
import { joinClasses } from "#utils/joinClasses";

const TAG = { height: 22, padding: 12, digit: 9, icon: 14 };
const TARGET = 44;

function tagsOf(lines, stage, turns) {
  const tags = lines.map((line) => {
    const { lens, focalMm } = line;
    const name = focalText(lens ? { focalMm, unit: lens.unit } : { focalMm: Math.round(focalMm) });
    const text = name.replace(" mm", "");
    const wider = line.box.cut.includes(true);
    const width = TAG.padding + TAG.digit * text.length + TAG.icon * wider;
    return { ...line, name, text, wider, tag: { width, height: TAG.height } };
  });
  return placeTags(tags, stage, turns).flatMap((spot, index) => (spot ? { ...tags[index], spot } : []));
}

function targetStyle(spot, stage) {
  const [width, height] = [spot.width, spot.height].map((side) => Math.max(side, TARGET));
  return { width, height, left: (stage.width - width) / 2 + spot.x, top: (stage.height - height) / 2 + spot.y };
}

/** The focal length on each frame's line. A tap chooses that lens. */
export default function FrameTags({ lines, stage, turns, onChoose }) {
  return tagsOf(lines, stage, turns).map((line, index) => {
    const { name, text, lens, chosen, wider, tag, spot } = line;
    return (
      <Touchable
        key={index}
        role="radio"
        aria-checked={chosen}
        label={[`${name} frame`, lens?.label, wider && "wider than device"].filter(Boolean).join(", ")}
        className="absolute items-center justify-center"
        style={targetStyle(spot, stage)}
        onPress={() => onChoose(line)}
      >
        <View
          className={joinClasses(
            "flex-row items-center justify-center gap-0.5 border",
            chosen ? "border-night-accent bg-night-accent" : "border-white/80 bg-black",
          )}
          style={{ ...tag, ...uprightStyle(turns) }}
        >
          <ThemedText
            tabular
            maxFontSizeMultiplier={1.15}
            className={joinClasses("select-none text-xs font-bold", chosen ? "text-black" : "text-white")}
          >
            {text}
          </ThemedText>
          {wider && <GlyphIcon name="resize" size={12} tone={chosen ? "on-accent" : "warning"} />}
        </View>
      </Touchable>
    );
  });
}
