import { useState } from "react";
import AfterAnswer from "#components/AfterAnswer";
import Chip from "#components/Chip";
import Disclosure from "#components/Disclosure";
import FormModal from "#components/FormModal";
import Segments from "#components/Segments";
import TileGrid from "#components/TileGrid";
import { PURPOSES, readShape, SHAPES, shapeText } from "#photography/optics/measures";
import PrintCrops from "./PrintCrops";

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

/** The measures of a useMeasure() that are not sides. A print's crop is drawn on any `gates`. */
export function PurposeChoice({ measure: { chosen, shape, choose, chooseShape }, gates }) {
  return (
    <>
      <Segments label="Or measure for" options={PURPOSES} value={chosen} onChange={choose} />
      {chosen === "print" && <ShapeChips shape={shape} onShape={chooseShape} />}
      <AfterAnswer>{chosen === "print" && gates && <PrintCrops gates={gates} shape={shape} />}</AfterAnswer>
    </>
  );
}

/** The same, folded until one of them is in use. */
export function PurposeCard({ measure, gates, children }) {
  const inUse = PURPOSES.some(({ value }) => value === measure.chosen);
  return (
    <Disclosure key={measure.name} title="For a zoom or a print" startsOpen={inUse}>
      <PurposeChoice measure={measure} gates={gates} />
      {children}
    </Disclosure>
  );
}
