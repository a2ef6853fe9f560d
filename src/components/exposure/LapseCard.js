import Card from "#components/Card";
import ListRow from "#components/ListRow";

/** For someone who has been waiting for the light. */
export default function LapseCard({ onRevive }) {
  return (
    <Card className="py-3">
      <ListRow
        title="Bring back the last exposure"
        subtitle="It was put away after half an hour"
        icon="arrow-undo"
        onPress={onRevive}
      />
    </Card>
  );
}
