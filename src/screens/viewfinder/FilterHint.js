import { useState } from "react";
import { View } from "react-native";
import CameraHint from "#components/camera/CameraHint";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { useResumedField } from "#hooks/useResumed";
import { MONO_FILTERS } from "#photography/framing/records";
import { joinClasses } from "#utils/joinClasses";

const CLEAR = { name: "None", glass: "#AEAEB2" };
const LOOKS = {
  yellow: { name: "Yellow", glass: "#FFD60A" },
  orange: { name: "Orange", glass: "#FF8A0A" },
  red: { name: "Red", glass: "#E5261F" },
  green: { name: "Green", glass: "#28A745" },
};

function Swatch({ name, glass, chosen, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      haptic="light"
      className={joinClasses(
        "flex-1 items-center justify-center gap-0.5 rounded-field py-1",
        chosen && "bg-night-accent",
      )}
      onPress={onPress}
    >
      <View className="h-[18px] w-[18px] rounded-full border border-black/60" style={{ backgroundColor: glass }} />
      <ThemedText
        maxFontSizeMultiplier={1.15}
        className={joinClasses("text-2xs font-bold", chosen ? "text-black" : "text-white")}
      >
        {name}
      </ThemedText>
    </Touchable>
  );
}

/** Names the filter that mono is seen through, and unfolds into the others. They stay open, to be compared. */
export default function FilterHint() {
  const [filter, setFilter] = useResumedField("viewfinder", "filter");
  const [unfolded, setUnfolded] = useState(false);
  return (
    <>
      {unfolded && (
        <View
          role="radiogroup"
          aria-label="Filter"
          className="w-[300px] flex-row rounded-well border border-white/20 bg-black/85 p-0.5"
        >
          {[null, ...MONO_FILTERS].map((each) => (
            <Swatch key={each} {...(LOOKS[each] ?? CLEAR)} chosen={each === filter} onPress={() => setFilter(each)} />
          ))}
        </View>
      )}
      <CameraHint
        icon={unfolded ? "chevron-down" : "color-filter-outline"}
        tone="ink"
        title={filter ? `${LOOKS[filter].name} filter preview` : "Filter"}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      />
    </>
  );
}
