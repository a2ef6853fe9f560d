import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { useResumedField } from "#hooks/useResumed";
import { inchNames, lensNameText } from "#photography/gear/words";
import { equivalentText } from "#photography/optics/conversion";
import { fitBadges, fitOf, fitText } from "#photography/optics/coverage";
import PickerModal from "./PickerModal";

function optionOf(lens, gate, section, subtitle) {
  const title = lensNameText(lens);
  return {
    id: lens.id,
    title,
    subtitle,
    keywords: [title, lens.kind, lens.setName, lens.system ?? inchNames(lens)].flat().join(" | "),
    value: `${equivalentText(lens, gate)} mm`,
    detail: "on 35 mm",
    section,
    lens,
  };
}

function catalogueOptions(lenses, gate, heldLenses, distanceUnit) {
  const sections = {
    fits: `For ${gate.name}`,
    covers: `Known to cover ${gate.shortName}`,
    unknown: "Fit unknown",
    bellows: "Beyond these bellows",
    uncovered: `Too small a circle for ${gate.shortName}`,
  };
  const heldIds = new Set(heldLenses?.map(({ catalogueId }) => catalogueId));
  const byFit = new Map(Object.keys(sections).map((fit) => [fit, []]));
  for (const lens of lenses ?? []) {
    const verdict = fitOf(lens, gate);
    // Only the bellows are in doubt, as they are for every lens on a camera with no known draws.
    const fit = verdict === "unknown" && lens.circleMm ? "covers" : verdict;
    const subtitle = heldIds.has(lens.id) ? "Already in this set" : fitText(lens, gate, distanceUnit);
    byFit.get(fit).push(optionOf(lens, gate, sections[fit], subtitle));
  }
  return [...byFit.values()].flat();
}

const ownOptions = (lenses, gate, distanceUnit) =>
  lenses?.map((lens) => ({
    ...optionOf(lens, gate, "Your lenses", lens.setName && `In ${lens.setName}`),
    badges: fitBadges(lens, gate, distanceUnit).filter(({ tone }) => tone === "warning"),
  }));

/**
 * The user's `firstLenses`, then the catalogue's for a gate, those that fit first. Any that are among `heldLenses` say
 * so. `onPick` gets a lens, and PickerModal takes the other props.
 */
export default function LensPickerModal({ gate, firstLenses, heldLenses, onPick, ...picker }) {
  const lenses = useCatalogueLenses(gate);
  const [distanceUnit] = useResumedField("gear", "distanceUnit");
  return (
    <PickerModal
      title="Lenses"
      placeholder="Name or focal length"
      first={ownOptions(firstLenses, gate, distanceUnit)}
      options={catalogueOptions(lenses, gate, heldLenses, distanceUnit)}
      onPick={({ lens }) => onPick(lens)}
      {...picker}
    />
  );
}
