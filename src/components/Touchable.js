import { Pressable } from "react-native";
import { useServices } from "#hooks/useServices";
import { joinClasses } from "#utils/joinClasses";

/**
 * The base of every control: a 44 pt target that shows a press. `haptic` is "light" for a choice. A double tap counts
 * once, unless the control `repeats`: it stays where it is, and every press means something.
 */
export default function Touchable({ role = "button", label, haptic, repeats, disabled, onPress, className, ...props }) {
  const { devices, taps } = useServices();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        if (!taps.getState().admits(event, repeats ?? role === "switch")) return;
        if (haptic) devices.haptics[haptic]();
        onPress();
      }}
      className={joinClasses("min-h-11 min-w-11 active:pressed", disabled && "opacity-40", className)}
      {...props}
    />
  );
}
