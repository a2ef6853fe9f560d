import { View } from "react-native";

const BOX = 34;

/** A frame in its true proportions. All cover about the same area, so that a square does not outweigh a panorama. */
export default function GateIcon({ gate }) {
  const aspect = gate.widthMm / gate.heightMm;
  const width = Math.min(BOX, 22 * Math.sqrt(aspect));
  return (
    <View
      className="rounded-sm border-2 border-accent bg-accent-tint"
      style={{ width, height: width / aspect, marginHorizontal: (BOX - width) / 2 }}
    />
  );
}
