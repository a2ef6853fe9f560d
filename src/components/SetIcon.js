import IconWell from "./IconWell";
import ToolIcon from "./ToolIcon";

export default function SetIcon({ tone }) {
  return (
    <IconWell tone={tone} size={44}>
      <ToolIcon name="lenses" tone={tone} size={24} />
    </IconWell>
  );
}
