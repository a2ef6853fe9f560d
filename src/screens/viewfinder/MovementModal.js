import FormModal from "#components/FormModal";
import { readMovement } from "#photography/framing/movement";
import { lengthField } from "#photography/gear/lengths";

/** Rise and shift without a drag. */
export default function MovementModal({ movement, gate, onMove, onClose }) {
  const fieldOf = (name, label, hint) => ({
    ...lengthField(name, label, movement[name]),
    read: (text) => readMovement(text, label, gate),
    hint,
    keypad: "symbols",
    optional: true,
    half: true,
  });
  return (
    <FormModal
      title="Rise and shift"
      submitTitle="Show it"
      fields={[fieldOf("riseMm", "Rise", "Minus for fall"), fieldOf("shiftMm", "Shift", "Minus for left")]}
      onSubmit={({ riseMm, shiftMm }) => onMove({ riseMm: riseMm ?? 0, shiftMm: shiftMm ?? 0 })}
      onClose={onClose}
    />
  );
}
