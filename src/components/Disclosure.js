import { useState } from "react";
import Card from "./Card";
import ListRow from "./ListRow";

/** A card that shows its content on request. Folding unmounts the content, so what is typed there must be resumed. */
export default function Disclosure({ title, subtitle, startsOpen = false, children }) {
  const [open, setOpen] = useState(startsOpen);
  return (
    <Card className={open ? "pt-3" : "py-3"}>
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={open ? "chevron-up" : "chevron-down"}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </Card>
  );
}
