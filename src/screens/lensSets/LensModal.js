import DeleteRecordButton from "#components/DeleteRecordButton";
import FormModal from "#components/FormModal";
import { useApply } from "#hooks/useSaved";
import { focalField } from "#photography/gear/lengths";
import { addLenses } from "#photography/gear/lensChanges";
import { lensNameText } from "#photography/gear/words";
import { editRecord, removeRecord } from "#utils/changes";
import { wordsField } from "#utils/names";

// What the catalogue said of a lens no longer holds once its focal length changes.
const NO_CATALOGUE_FACTS = { zoomMaxMm: undefined, kind: undefined, flangeMm: undefined };

/** Edits `lens`, or adds one to the set. */
export default function LensModal({ set, lens, onClose }) {
  const apply = useApply();

  const store = (typed) =>
    apply(
      lens
        ? editRecord("lenses", lens.id, { ...typed, ...(typed.focalMm !== lens.focalMm && NO_CATALOGUE_FACTS) })
        : addLenses(set.id, [typed]),
    );

  function remove() {
    onClose();
    apply(removeRecord("lenses", lens.id));
  }

  return (
    <FormModal
      title={lens ? "Edit lens" : "Add a lens"}
      fields={[{ ...focalField(lens?.focalMm), autoFocus: !lens }, wordsField("label", "Label", lens?.label)]}
      footer={lens && <DeleteRecordButton kind="lens" name={lensNameText(lens)} onDelete={remove} />}
      onSubmit={store}
      onClose={onClose}
    />
  );
}
