import { useState } from "react";
import Card from "./Card";
import ListRow from "./ListRow";

/** A card that shows its content on request. */
export default function Disclosure({ title, subtitle, children }) {
  const [open, setOpen] = useState(false);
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
