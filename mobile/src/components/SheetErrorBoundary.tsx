import { Component, type ReactNode } from 'react';

interface SheetErrorBoundaryProps {
  children: ReactNode;
  onError: (error: Error) => void;
}

/** Unmounts `children` if they throw during rendering, and passes the error to `onError`. */
export class SheetErrorBoundary extends Component<SheetErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}
