import { spanText } from "#photography/gear/words";
import { equivalentText, lensAngleText } from "#photography/optics/conversion";
import ListRow from "./ListRow";

/** A saved lens with its 35 mm equivalent and angle, if it has a `gate` to be converted on. */
export default function LensRow({ lens, gate, basis, ...row }) {
  return (
    <ListRow
      title={`${spanText(lens)} mm`}
      subtitle={lens.label}
      value={gate && `${equivalentText(lens, gate, basis)} mm`}
      detail={gate && (lensAngleText(lens, gate, basis) ?? "Fisheye")}
      {...row}
    />
  );
}
