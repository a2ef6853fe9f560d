import { memo, useLayoutEffect, useRef } from "react";
import { Pressable } from "react-native";
import { useServices } from "#hooks/useServices";
import { joinClasses } from "#utils/joinClasses";

// The compiler caches a mapped row of chips only as a whole. With this, a new onPress redraws none of them.
const Target = memo(function Target(props) {
  return <Pressable {...props} />;
});

/**
 * The base of every control: a 44 pt target that shows a press. `haptic` is "light" for a choice. A double tap counts
 * once, unless the control `repeats`: it stays where it is, and every press means something.
 */
export default function Touchable({ role = "button", label, haptic, repeats, disabled, onPress, className, ...props }) {
  const { devices, taps } = useServices();
  const latestOnPress = useRef(onPress);
  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });

  function press(event) {
    if (!taps.getState().admits(event, repeats ?? role === "switch")) return;
    if (haptic) devices.haptics[haptic]();
    latestOnPress.current();
  }

  return (
    <Target
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={joinClasses("min-h-11 min-w-11 active:pressed", disabled && "opacity-40", className)}
      {...props}
    />
  );
}
