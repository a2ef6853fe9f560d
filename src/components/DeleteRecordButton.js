import { useState } from "react";
import Button from "./Button";
import ConfirmModal from "./ConfirmModal";

/** The foot of an edit sheet: deletes the `kind` of thing that is called `name`, after asking. */
export default function DeleteRecordButton({ kind, name, onDelete }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" title={`Delete ${kind}`} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmModal
          title={`Delete this ${kind}?`}
          message={`“${name}” will be deleted for good.`}
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
