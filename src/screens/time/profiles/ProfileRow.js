import { View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import TileGrid from "#components/TileGrid";
import Touchable from "#components/Touchable";
import { everyStep, stepKey, stepsText } from "#photography/darkroom/nSteps";
import { multiplierText, normalTimeText, stepText } from "#photography/darkroom/words";
import { joinClasses } from "#utils/joinClasses";
import { useTemperatureUnit } from "./useDevProfiles";

// Five fit the narrowest phone.
const CELL_WIDTH = 50;

export default function ProfileRow({ profile, chosen, onEdit }) {
  const { name, steps } = profile;
  const unit = useTemperatureUnit();
  const notes = [
    chosen && "In use",
    normalTimeText(profile, unit),
    steps.some((step) => step.startingPoint) && "Starting point, to be tested",
  ].filter(Boolean);
  return (
    <Touchable
      label={[`Edit ${name}`, ...notes, stepsText(steps)].join(". ")}
      className="gap-2 py-1.5"
      onPress={() => onEdit({ profile })}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ThemedText variant="strong">{name}</ThemedText>
          {notes.length > 0 && <ThemedText variant="caption">{notes.join(" · ")}</ThemedText>}
        </View>
        <GlyphIcon name="create-outline" tone="accent" size={22} />
      </View>
      <TileGrid role="none" tileWidth={CELL_WIDTH}>
        {everyStep(steps).map((step) => (
          <View
            key={stepKey(step)}
            className={joinClasses("grow items-center rounded-thumb py-1.5", step.factor ? "bg-teal/10" : "bg-well")}
          >
            <ThemedText variant="caption">{stepText(step.n)}</ThemedText>
            <ThemedText tabular variant="label" className={step.factor ? "font-bold" : "text-muted"}>
              {step.factor ? multiplierText(step.factor) : "–"}
            </ThemedText>
          </View>
        ))}
      </TileGrid>
    </Touchable>
  );
}
