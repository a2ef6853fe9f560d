import { Component } from "react";

/** Shows `fallback` in place of children that failed to draw, and tells `onFault`. */
export default class FaultBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    this.props.onFault?.(error);
  }

  render() {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}
