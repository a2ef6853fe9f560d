import { useState } from "react";
import Chip from "#components/Chip";
import DeleteRecordButton from "#components/DeleteRecordButton";
import FormModal from "#components/FormModal";
import ListRow from "#components/ListRow";
import Notice from "#components/Notice";
import TileGrid from "#components/TileGrid";
import UnitSegments from "#components/UnitSegments";
import { useLensSets } from "#hooks/useLensSets";
import { useApply } from "#hooks/useSaved";
import { addLenses, editLens, identityOf } from "#photography/gear/lensChanges";
import { LENS_KINDS, lensDoubt, lensFields, lensFromForm } from "#photography/gear/lensForm";
import { lensNameText, mmText, quotedNames } from "#photography/gear/words";
import { removeRecord } from "#utils/changes";

const NEW_LENS = {};

const othersWith = (lens, sets) =>
  sets.filter(({ id, lenses }) => id !== lens.setId && lenses.some((each) => identityOf(each) === identityOf(lens)));

function foldedText({ kind, flangeMm, pupilRatio }, withCircle) {
  const known = [
    kind && LENS_KINDS.find((each) => each.kind === kind)?.title,
    flangeMm && `Flange ${mmText(flangeMm)}`,
    pupilRatio && `Pupil ratio ${pupilRatio}`,
  ];
  return known.filter(Boolean).join(" · ") || `Kind, ${withCircle ? "circle, aperture, " : ""}flange and pupil ratio`;
}

/** Edits `lens`, or adds one to the set and tells `onAdded`. */
export default function LensModal({ set, lens = NEW_LENS, onAdded, onClose }) {
  const apply = useApply();
  const sharers = othersWith(lens, useLensSets());
  const [unit, setUnit] = useState(lens.unit ?? "mm");
  const [kind, setKind] = useState(lens.kind ?? undefined);
  // It never folds again, which would hide what has been typed.
  const [unfolded, setUnfolded] = useState(false);
  const { span, label, circle, aperture, flange, pupilRatio } = lensFields(lens, unit);
  const onBellows = set.gate?.takesViewLenses;

  function store(values) {
    const fields = { ...lensFromForm(values, lens), kind };
    apply(lens.id ? editLens(lens, fields) : addLenses(set.id, [fields]));
    onAdded?.();
  }

  function remove() {
    onClose();
    apply(removeRecord("lenses", lens.id));
  }

  return (
    <FormModal
      title={lens.id ? "Edit lens" : "Add a lens"}
      fields={[
        {
          ...span,
          autoFocus: !lens.id,
          beside: <UnitSegments label="Unit of focal length" value={unit} onChange={setUnit} />,
        },
        label,
        ...(onBellows || unfolded ? [circle, aperture] : []),
        ...(unfolded ? [flange, pupilRatio] : []),
      ]}
      changed={Boolean(lens.id) && (kind !== (lens.kind ?? undefined) || unit !== (lens.unit ?? "mm"))}
      query={(values) => lensDoubt(values, lens, kind)}
      footer={lens.id && <DeleteRecordButton kind="lens" name={lensNameText(lens)} onDelete={remove} />}
      onSubmit={store}
      onClose={onClose}
    >
      {unfolded ? (
        <TileGrid label="Kind" tileWidth={108}>
          {LENS_KINDS.map((each) => (
            <Chip key={each.title} title={each.title} chosen={each.kind === kind} onPress={() => setKind(each.kind)} />
          ))}
        </TileGrid>
      ) : (
        <ListRow
          inset
          title="More details"
          subtitle={foldedText(lens, !onBellows)}
          icon="chevron-down"
          onPress={() => setUnfolded(true)}
        />
      )}
      {sharers.length > 0 && (
        <Notice>{`Also in ${quotedNames(sharers)}. A change applies there too; deleting it here does not.`}</Notice>
      )}
    </FormModal>
  );
}
