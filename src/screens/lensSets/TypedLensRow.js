import ListRow from "#components/ListRow";

/** The way to a lens that no list has. */
export default function TypedLensRow(props) {
  return (
    <ListRow title="Add a lens" label="Add a lens" subtitle="Type its focal length" icon="keypad-outline" {...props} />
  );
}
