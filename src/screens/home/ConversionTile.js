import { useDeferredValue } from "react";
import { useChosenGear } from "#hooks/useChosenGear";
import { useResumed } from "#hooks/useResumed";
import { useSaved } from "#hooks/useSaved";
import { spanText } from "#photography/gear/words";
import { equivalentText } from "#photography/optics/conversion";
import { rememberedLens } from "#photography/optics/lensChoice";
import ToolTile from "./ToolTile";

function lastAnswerText(lens, gate) {
  if (!lens || !gate) return "What any lens is in 35\u00a0mm terms";
  const focal = `${spanText(lens)} mm`;
  const equivalent = `${equivalentText(lens, gate)}\u00a0mm`;
  if (lens.kind === "fisheye") return `${focal} fisheye on ${gate.shortName} is like a fisheye of ${equivalent}`;
  return `${focal}${lens.zoomMaxMm ? " zoom" : ""} on ${gate.shortName} frames like ${equivalent}`;
}

export default function ConversionTile() {
  const [left] = useResumed("conversion");
  const { gate } = useChosenGear(left.gate);
  const owned = useSaved((state) => left.lensId && state.lenses.find(({ id }) => id === left.lensId));
  // Home lies beneath Convert, whose key presses must not wait for it.
  const subtitle = useDeferredValue(lastAnswerText(owned ?? rememberedLens(left), gate));
  return (
    <ToolTile
      wide
      lead
      route="Conversion"
      title="35 mm Conversion"
      subtitle={subtitle}
      icon="conversion"
      tone="accent"
    />
  );
}
