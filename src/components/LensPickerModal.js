import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { inchNames, lensNameText } from "#photography/gear/words";
import { equivalentText } from "#photography/optics/conversion";
import { fitOf, FITS, fitText } from "#photography/optics/coverage";
import PickerModal from "./PickerModal";

function lensOptions(lenses, gate) {
  const sections = {
    fits: `For ${gate.name}`,
    unknown: "Fit unknown",
    bellows: "Beyond these bellows",
    uncovered: `Too small a circle for ${gate.shortName}`,
  };
  return FITS.flatMap((fit) =>
    lenses
      .filter((lens) => fitOf(lens, gate) === fit)
      .map((lens) => {
        const title = lensNameText(lens);
        return {
          id: lens.id,
          title,
          subtitle: fitText(lens, gate),
          keywords: [title, lens.kind, lens.system ?? inchNames(lens)].flat().join(" | "),
          value: `${equivalentText(lens, gate)} mm`,
          detail: "on 35 mm",
          section: sections[fit],
          lens,
        };
      }),
  );
}

const ownOptions = (lenses, gate) =>
  lenses.map((lens) => ({
    id: lens.id,
    title: lensNameText(lens),
    value: `${equivalentText(lens, gate)} mm`,
    detail: "on 35 mm",
    section: "Your lenses",
    lens,
  }));

/** The user's `firstLenses`, then the catalogue's for a gate, those that fit first. `onPick` gets a lens. */
export default function LensPickerModal({ gate, firstLenses, chosenId, onPick, onClose }) {
  const lenses = useCatalogueLenses(gate);
  const options = lensOptions(lenses ?? [], gate);
  return (
    <PickerModal
      title="Lenses"
      placeholder="Name or focal length"
      first={ownOptions(firstLenses ?? [], gate)}
      options={options}
      chosenId={chosenId}
      onPick={({ lens }) => onPick(lens)}
      onClose={onClose}
    />
  );
}
