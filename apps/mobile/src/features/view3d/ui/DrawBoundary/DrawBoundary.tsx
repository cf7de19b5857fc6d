import { Component, type ReactNode } from 'react';

interface DrawBoundaryProps {
  /** Shown once drawing has failed. */
  fallback: ReactNode;
  /** What draws. */
  children: ReactNode;
}

/** A graphics driver that fails should cost the 3D view, not the app. */
export class DrawBoundary extends Component<DrawBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}
