import { joinClasses } from "#utils/joinClasses";
import GlyphIcon from "./GlyphIcon";
import Touchable from "./Touchable";

export default function IconButton({ icon, tone, colour, className, ...props }) {
  return (
    <Touchable className={joinClasses("h-11 w-11 items-center justify-center rounded-full", className)} {...props}>
      <GlyphIcon name={icon} tone={tone} colour={colour} size={22} />
    </Touchable>
  );
}
