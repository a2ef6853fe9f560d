import { useState } from "react";
import { View } from "react-native";
import Chip from "#components/Chip";
import FormModal from "#components/FormModal";
import Notice from "#components/Notice";
import Segments from "#components/Segments";
import ThemedText from "#components/ThemedText";
import TileGrid from "#components/TileGrid";
import { adviceOn, PURPOSES, readShape, SHAPES, shapeText, SIDES } from "#photography/optics/measures";

const SHAPE_FIELD = {
  name: "shape",
  label: "Print shape",
  hint: "Its two sides, as in 11x14 or 16:9.",
  keypad: "symbols",
  read: readShape,
  autoFocus: true,
};

function ShapeChips({ shape, onShape }) {
  const [typing, setTyping] = useState(false);
  const typed = !SHAPES.includes(shape);
  return (
    <>
      <TileGrid label="Shape of the print" tileWidth={64}>
        {SHAPES.map((each) => (
          <Chip
            key={each}
            title={shapeText(each)}
            chosen={each === shape}
            className="px-0"
            onPress={() => onShape(each)}
          />
        ))}
        <Chip
          title={typed ? shape : "Other"}
          label={typed ? `Other shape: ${shape}` : "Other shape"}
          chosen={typed}
          className="px-0"
          onPress={() => setTyping(true)}
        />
      </TileGrid>
      {typing && (
        <FormModal
          title="Another shape"
          submitTitle="Crop to it"
          fields={[SHAPE_FIELD]}
          onSubmit={(values) => onShape(values.shape)}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}

/** The control for a useMeasure(). `sides` may carry figures, which then stand in for the advice. */
export default function MeasureChoice({ measure, sides }) {
  const { chosen, shape, error, choose, chooseShape } = measure;
  return (
    <View className="gap-2">
      {error && <Notice tone="error">{error}</Notice>}
      <View className="rounded-track bg-track">
        <Segments label="Measure by" options={sides ?? SIDES} value={chosen} onChange={choose} />
        <Segments label="Or measure for" options={PURPOSES} value={chosen} onChange={choose} />
      </View>
      {chosen === "print" && <ShapeChips shape={shape} onShape={chooseShape} />}
      {!sides && <ThemedText variant="caption">{adviceOn(chosen, shape)}</ThemedText>}
    </View>
  );
}
