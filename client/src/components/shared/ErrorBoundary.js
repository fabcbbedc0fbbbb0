import { Component } from "react";

import CrashScreen from "./CrashScreen";

/** Reports a render error and offers to mount the screens again. The queue keeps running. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
