import { StyleSheet, View } from "react-native";
import { useStageSize } from "#hooks/useStageSize";
import { useToastFloor } from "#hooks/useToastFloor";
import { turned } from "#photography/framing/fields";

/** The style that keeps something level while the phone is held `turns` quarter turns from upright. */
export const uprightStyle = (turns = 0) => ({ transform: [{ rotate: `${turns * 90}deg` }] });

/** Covers its parent with `badges` in the top corners and `hints` along the bottom, however the phone is held. */
export default function UprightLayer({ turns, badges, hints }) {
  const [size, measure] = useStageSize();
  const keepToastsAbove = useToastFloor();
  const shape = size && turns % 2 ? turned(size) : { width: "100%", height: "100%" };
  return (
    <View style={styles.cover} onLayout={measure}>
      <View style={[styles.layer, shape, uprightStyle(turns)]}>
        <View style={styles.badges}>{badges}</View>
        <View style={styles.hints} onLayout={keepToastsAbove}>
          {hints}
        </View>
      </View>
    </View>
  );
}

const pointerEvents = "box-none";
const styles = StyleSheet.create({
  cover: { pointerEvents, position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  layer: { pointerEvents, justifyContent: "space-between", paddingHorizontal: 16, paddingTop: 8, paddingBottom: 2 },
  badges: { pointerEvents, flexDirection: "row", justifyContent: "space-between", gap: 12 },
  hints: {
    pointerEvents,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
    marginHorizontal: -8,
  },
});
