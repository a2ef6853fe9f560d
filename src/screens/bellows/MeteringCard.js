import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Button from "#components/Button";
import Card from "#components/Card";
import MeteredTimeField from "#components/MeteredTimeField";
import ThemedText from "#components/ThemedText";
import { nearestShutterMark } from "#photography/exposure/bellows";
import { factorText, thirdsText } from "#photography/exposure/words";
import { plainNumberText } from "#utils/numbers";
import { spelledTime } from "#utils/timeText";
import FilterField from "./FilterField";

function workingOf({ time, draw, filter, correctedS }) {
  const factors = [draw.factor, filter.value].filter(Boolean).map(factorText);
  return `${[spelledTime(time.value), ...factors].join(" × ")} = ${spelledTime(correctedS)}`;
}

function shutterAdvice(seconds) {
  const { mark, stops } = nearestShutterMark(seconds);
  const thirds = thirdsText(stops);
  const aperture = thirds === "0" ? "" : `, ${stops > 0 ? "open" : "close"} ${thirds} stop`;
  return `Nearest speed: ${mark > 1 ? `1/${mark}` : "1 s"}${aperture}`;
}

function Working({ exposure }) {
  return (
    <View accessible className="rounded-field bg-amber-tint px-3 py-2">
      <ThemedText tabular variant="label" className="text-center font-bold text-amber">
        {workingOf(exposure)}
      </ThemedText>
      {exposure.correctedS < 1 && (
        <ThemedText variant="caption" className="text-center">
          {shutterAdvice(exposure.correctedS)}
        </ThemedText>
      )}
    </View>
  );
}

export default function MeteringCard({ exposure }) {
  const navigation = useNavigation();
  return (
    <Card>
      <MeteredTimeField input={exposure.time} />
      <FilterField input={exposure.filter} />
      {exposure.carriedS ? <Working exposure={exposure} /> : null}
      <Button
        variant="tinted"
        icon="arrow-forward"
        title="Correct for reciprocity"
        disabled={!exposure.carriedS}
        onPress={() =>
          navigation.navigate("Reciprocity", { time: plainNumberText(exposure.carriedS), from: "bellows" })
        }
      />
      <ThemedText variant="caption" className="-mt-1 text-center">
        {exposure.correctedS && !exposure.carriedS
          ? "Reciprocity takes times of up to 10 hours."
          : "It comes last, after bellows and filter."}
      </ThemedText>
    </Card>
  );
}
