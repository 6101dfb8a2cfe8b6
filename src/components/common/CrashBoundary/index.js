import {Component} from 'react';

/** Renders `fallback` after a descendant throws while rendering. */
class CrashBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    return this.state.hasCrashed ? this.props.fallback : this.props.children;
  }
}

export default CrashBoundary;
