import { Component, type ReactNode } from 'react';

/** Reports an error thrown while the GL context or the scene is created. */
export class GlErrorBoundary extends Component<{ children: ReactNode; onError: () => void }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    return this.state.hasError ? null : this.props.children;
  }
}
