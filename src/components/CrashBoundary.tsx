import { Component, type ComponentType, type ReactNode } from 'react';

interface Props {
  Fallback: ComponentType<{ onRetry(): void }>;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.crashed ? (
      <Fallback onRetry={() => this.setState({ crashed: false })} />
    ) : (
      children
    );
  }
}
