import { View } from "react-native";
import Notice from "#components/Notice";
import Segments from "#components/Segments";
import ThemedText from "#components/ThemedText";
import { adviceOn, SIDES } from "#photography/optics/measures";

/** The main control for a useMeasure(). `sides` may carry figures, which then stand in for the advice. */
export default function SideChoice({ measure: { chosen, shape, error, choose }, sides, children }) {
  return (
    <View className="gap-2">
      {error && <Notice tone="error">{error}</Notice>}
      <Segments label="Measure by" options={sides ?? SIDES} value={chosen} onChange={choose} />
      {children}
      {!sides && <ThemedText variant="caption">{adviceOn(chosen, shape)}</ThemedText>}
    </View>
  );
}
