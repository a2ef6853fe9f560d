import { Pressable } from "react-native";
import { useDevices } from "#hooks/useServices";
import { joinClasses } from "#utils/joinClasses";

/** The base of every control: a 44 pt target that shows a press. `haptic` is "light" for a choice. */
export default function Touchable({ role = "button", label, haptic, disabled, onPress, className, ...props }) {
  const { haptics } = useDevices();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        if (haptic) haptics[haptic]();
        onPress();
      }}
      className={joinClasses("min-h-11 min-w-11 active:pressed", disabled && "opacity-40", className)}
      {...props}
    />
  );
}
