import { View } from "react-native";
import Notice from "#components/Notice";
import SheetModal from "#components/SheetModal";
import ThemedText from "#components/ThemedText";
import { areaText, mmText } from "#photography/gear/words";
import { extentOf } from "#photography/optics/conversion";

const FORMULAS = [
  ["Crop", "43.27 ÷ diagonal", "By the long side, 36 ÷ long side. By the short side, 24 ÷ short side."],
  ["Equivalent", "focal length × crop", "Up close, the bellows extension takes the place of the focal length."],
  [
    "Angle of view",
    "2 × atan(side ÷ (2 × focal length))",
    "At infinity, for lenses that draw straight lines straight.",
  ],
  ["Match", "focal length × new side ÷ old side", "The side is the diagonal, the long side or the short side."],
  ["Whole frame", "the shorter of the long-side and short-side matches", "Nothing in the first frame is cut off."],
  ["Printed as", "focal length × new crop ÷ old crop", "Each frame is first cropped to the shape of the print."],
  ["Equivalent aperture", "f-number × crop", "The same depth of field. Exposure does not change with the format."],
  ["Hyperfocal", "focal length² ÷ (f-number × blur) + focal length", "The blur circle is the diagonal ÷ 1500."],
  [
    "Near and far",
    "distance × h ÷ (h ± (distance − focal length))",
    "Here h is the hyperfocal distance less the focal length.",
  ],
  ["Stop from focus spread", "√(375 × spread in mm)", "Paul Hansma’s rule, which weighs defocus against diffraction."],
  ["Scene", "side × (distance − focal length) ÷ focal length", "For a thin lens, with the distance from the lens."],
  [
    "Rise",
    "(√(circle² − long side²) − short side) ÷ 2",
    "In landscape. Upright, or for shift, swap the sides. Up close, the circle grows by 1 + magnification.",
  ],
];

export default function FormulasModal({ gate, onClose }) {
  return (
    <SheetModal title="How this is worked out" onClose={onClose}>
      <Notice title="The sizes used">
        {gate &&
          gate.formatId !== "35mm" &&
          `${gate.name} is ${areaText(gate)}, with a diagonal of ${mmText(extentOf(gate))}. `}
        35 mm is 36 × 24 mm, with a diagonal of 43.27 mm. These are image areas, a little smaller than the film.
      </Notice>
      {FORMULAS.map(([name, formula, note]) => (
        <View key={name} accessible className="gap-0.5 rounded-field bg-well p-3">
          <ThemedText variant="caption" className="font-bold text-accent">
            {name}
          </ThemedText>
          <ThemedText variant="strong">{formula}</ThemedText>
          <ThemedText variant="caption">{note}</ThemedText>
        </View>
      ))}
    </SheetModal>
  );
}
