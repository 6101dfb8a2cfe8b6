import {Component} from 'react';

/** Renders `fallback` and calls `onError` after a descendant throws while rendering. */
class CrashBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasCrashed ? this.props.fallback : this.props.children;
  }
}

export default CrashBoundary;
