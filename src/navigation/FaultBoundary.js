import { Component } from "react";
import Button from "#components/Button";
import EmptyState from "#components/EmptyState";
import PageColumn from "#components/PageColumn";

/** Stands in for a screen that failed to draw, and offers a way back. */
export default class FaultBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <PageColumn role="main" className="flex-1 justify-center">
        <EmptyState
          icon="viewfinder"
          tone="red"
          title="This screen could not be shown"
          message="Everything that you saved is safe. Go back and open it again."
        >
          <Button title="Back to Home" onPress={this.props.onLeave} />
        </EmptyState>
      </PageColumn>
    );
  }
}
