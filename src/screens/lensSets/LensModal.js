import { useState } from "react";
import Button from "../../components/Button";
import ConfirmModal from "../../components/ConfirmModal";
import FormModal from "../../components/FormModal";
import { useApply } from "../../hooks/useSaved";
import { editRecord, removeRecord } from "../../state/changes";
import { addLenses } from "../../state/lensChanges";
import { lengthField, nameField } from "../../utils/formFields";
import { spanText } from "../../utils/lensText";

// What the catalogue said of a lens no longer holds once its focal length changes.
const NO_CATALOGUE_FACTS = { zoomMaxMm: undefined, kind: undefined, flangeMm: undefined };

/** Edits `lens`, or adds one to the set. */
export default function LensModal({ set, lens, onClose }) {
  const apply = useApply();
  const [deleting, setDeleting] = useState(false);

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
    <>
      <FormModal
        title={lens ? "Edit lens" : "Add a lens"}
        fields={[
          { ...lengthField("focalMm", "Focal length", lens?.focalMm), autoFocus: !lens },
          { ...nameField(lens?.label), name: "label", label: "Label", unit: "optional", optional: true },
        ]}
        footer={lens && <Button variant="danger" title="Delete lens" onPress={() => setDeleting(true)} />}
        onSubmit={store}
        onClose={onClose}
      />
      {deleting && (
        <ConfirmModal
          title={`Delete the ${spanText(lens)} mm?`}
          message={`It will be taken out of “${set.name}”.`}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
