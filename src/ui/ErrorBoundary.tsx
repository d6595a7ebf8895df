import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { MessageScreen } from './MessageScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessageScreen
        glyph={TriangleAlert}
        title="Something went wrong"
        message="Your shots and settings are safe."
        actionLabel="Try again"
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
