import { useApply } from "#hooks/useSaved";
import { addCustomFormat, editCustomFormat } from "#photography/gear/formatChanges";
import { lengthField } from "#photography/gear/lengths";
import { newId } from "#utils/changes";
import { nameField } from "#utils/names";
import FormModal from "./FormModal";
import ThemedText from "./ThemedText";

/** Edits `format`, or adds one and gives its id to `onAdded`. */
export default function CustomFormatModal({ format, onAdded, onClose }) {
  const apply = useApply();

  function store({ name, width, height }) {
    const fields = { name, sides: [width, height] };
    if (format) return apply(editCustomFormat(format.id, fields));
    const id = newId();
    apply(addCustomFormat(id, fields));
    return onAdded?.(id);
  }

  return (
    <FormModal
      title={format ? "Edit format" : "New format"}
      fields={[
        nameField(format?.name),
        { ...lengthField("width", "Width", format?.widthMm), half: true },
        { ...lengthField("height", "Height", format?.heightMm), half: true },
      ]}
      onSubmit={store}
      onClose={onClose}
    >
      <ThemedText variant="caption">
        Measure the image on a negative, not the whole sheet. Either side can come first, and inches work too: 3 3/4 in.
      </ThemedText>
    </FormModal>
  );
}
