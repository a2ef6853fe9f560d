import { useState } from "react";
import CornerBadge from "#components/camera/CornerBadge";
import GatePickerModal from "#components/GatePickerModal";
import { areaText, focalText } from "#photography/gear/words";
import { equivalentText } from "#photography/optics/conversion";
import FocalPickerModal from "./FocalPickerModal";

// A screen reader offers the hold as an action.
const holdTo = (label, open) => ({
  onLongPress: open,
  accessibilityHint: "Moves to the next one",
  accessibilityActions: [{ name: "longpress", label }],
  onAccessibilityAction: open,
});

function sourceText({ gate, set }) {
  if (gate.camera && !gate.setId) return gate.name;
  return set ? set.name : areaText(gate);
}

// Two lenses of one length are told apart by name.
function lensText({ gate, lenses, lens, focalMm }) {
  const twin = lens && lenses.some((other) => other.id !== lens.id && other.focalMm === lens.focalMm);
  const likeness = lens?.kind === "fisheye" ? "fisheye" : `like ${equivalentText({ focalMm }, gate)} mm`;
  return twin && lens.label ? `${lens.label}, ${likeness}` : likeness;
}

/** The format and the focal length. A tap moves to the next, and a hold opens the picker. */
export default function FramingBadges({ framing, onTypeMovement }) {
  const [picking, setPicking] = useState(null);
  const { gate, focalMm, lens } = framing;
  const close = () => setPicking(null);
  return (
    <>
      <CornerBadge
        name="Format"
        testID="format-label"
        title={gate.formatName}
        subtitle={sourceText(framing)}
        onPress={framing.nextFormat}
        {...holdTo("Choose a format", () => setPicking("format"))}
      />
      <CornerBadge
        end
        name="Lens"
        testID="focal-label"
        title={focalText({ focalMm, unit: lens?.unit })}
        subtitle={lensText(framing)}
        onPress={framing.nextLens}
        {...holdTo("Choose a lens", () => setPicking("lens"))}
      />
      {picking === "format" && <GatePickerModal chosen={gate} onPick={framing.chooseGate} onClose={close} />}
      {picking === "lens" && <FocalPickerModal framing={framing} onTypeMovement={onTypeMovement} onClose={close} />}
    </>
  );
}
