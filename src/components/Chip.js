import { joinClasses } from "#utils/joinClasses";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

// Two names that long may differ only at the end, so they wrap.
const LONG_TITLE = 12;

/** A one-tap value. Its role is "radio", "checkbox" where several can be on, or "button" where none stays on. */
export default function Chip({ title, chosen, role = "radio", className, ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : Boolean(chosen)}
      haptic="light"
      className={joinClasses(
        "grow items-center justify-center rounded-field px-2",
        chosen ? "bg-accent" : "bg-well",
        className,
      )}
      {...props}
    >
      <ThemedText
        variant="strong"
        numberOfLines={title.length > LONG_TITLE ? undefined : 1}
        className={joinClasses("max-w-full text-center", chosen && "text-on-accent")}
      >
        {title}
      </ThemedText>
    </Touchable>
  );
}
