import { useApply, useSaved } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { addCustomFormat, droppedBacksText, editCustomFormat } from "#photography/gear/formatChanges";
import { FORMATS } from "#photography/gear/formats";
import { lengthField } from "#photography/gear/lengths";
import { newId } from "#utils/changes";
import { nameField } from "#utils/names";
import { roundTo, trimmedText } from "#utils/numbers";
import { LENGTH_UNITS } from "#utils/units";
import FormModal from "./FormModal";
import ThemedText from "./ThemedText";

// Film is named in centimetres or inches up to 18×24 and 20×24.
const LARGEST_NOMINAL_SIDE = 24;

// A side is { mm }, and `bare` if it was just typed, with no unit.
function sideField(name, label, initialMm) {
  const field = lengthField(name, label, initialMm);
  function read(text) {
    const reading = field.read(text);
    const bare = text !== field.initial && field.read(`${text} mm`).value === reading.value;
    return reading.value ? { value: { mm: reading.value, bare } } : reading;
  }
  return { ...field, read, half: true };
}

function askUnit({ name, width, height }) {
  if (![width, height].every(({ mm, bare }) => bare && mm <= LARGEST_NOMINAL_SIDE)) return null;
  const size = `${trimmedText(width.mm, 2)} × ${trimmedText(height.mm, 2)}`;
  const inUnit = (side, unit) => ({ mm: roundTo(side.mm * LENGTH_UNITS.get(unit), 3) });
  return {
    title: `Which unit is ${size}?`,
    message: "In millimetres, that is smaller than a 35 mm frame.",
    answers: ["cm", "in", "mm"].map((unit) => ({
      title: `${size} ${unit}`,
      values: { name, width: inUnit(width, unit), height: inUnit(height, unit) },
    })),
  };
}

/** Edits `format`, or adds one and gives its id to `onAdded`. */
export default function CustomFormatModal({ format, onAdded, onClose }) {
  const { saved } = useServices();
  const apply = useApply();
  const customFormats = useSaved((state) => state.customFormats);

  function store({ name, width, height }) {
    const fields = { name, sides: [width.mm, height.mm] };
    if (format) {
      const change = editCustomFormat(format.id, fields);
      return apply(change, droppedBacksText(change, saved.getState()));
    }
    const id = newId();
    apply(addCustomFormat(id, fields));
    return onAdded?.(id);
  }

  return (
    <FormModal
      title={format ? "Edit format" : "New format"}
      fields={[
        nameField("format", [...FORMATS, ...customFormats], { record: format }),
        sideField("width", "Width", format?.widthMm),
        sideField("height", "Height", format?.heightMm),
      ]}
      query={askUnit}
      onSubmit={store}
      onClose={onClose}
    >
      <ThemedText variant="caption">
        Measure the image on a negative, not the whole sheet. Either side can come first, and inches work too: 3 3/4 in.
      </ThemedText>
    </FormModal>
  );
}
