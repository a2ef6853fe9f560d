import { useResumedField } from "#hooks/useResumed";
import { focalText } from "#photography/gear/words";
import { equivalentText, lensAngleText } from "#photography/optics/conversion";
import { fitBadges } from "#photography/optics/coverage";
import ListRow from "./ListRow";

/**
 * A saved lens. With a `gate` it has its 35 mm equivalent, its angle and how it fits. Where a tap edits the lens
 * (`editable`), an unknown circle is asked for.
 */
export default function LensRow({ lens, gate, basis, editable, ...row }) {
  const [distanceUnit] = useResumedField("gear", "distanceUnit");
  return (
    <ListRow
      title={focalText(lens)}
      subtitle={lens.label}
      badges={gate && fitBadges(lens, gate, distanceUnit, editable ? "Add its circle" : undefined)}
      value={gate && `${equivalentText(lens, gate, basis)} mm`}
      detail={gate && ["on 35 mm", lensAngleText(lens, gate, basis) ?? "Fisheye"]}
      {...row}
    />
  );
}
