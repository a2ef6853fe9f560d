import Button from "#components/Button";
import EmptyState from "#components/EmptyState";
import PageColumn from "#components/PageColumn";

export default function FaultPage({ navigation }) {
  return (
    <PageColumn role="main" className="flex-1 justify-center">
      <EmptyState
        icon="viewfinder"
        tone="red"
        title="This screen could not be shown"
        message="Everything that you saved is safe. Go back and open it again."
      >
        <Button title="Back to Home" onPress={() => navigation.reset({ routes: [{ name: "Home" }] })} />
      </EmptyState>
    </PageColumn>
  );
}
