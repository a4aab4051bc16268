import { Component, type PropsWithChildren } from 'react';
import type { CrashReporter } from '../../domain/adapters/crash-reporter';
import { createCrashReport } from '../../domain/crash-report';
import { CrashFallback } from './CrashFallback';

interface ErrorBoundaryProps extends PropsWithChildren {
  crashReporter: CrashReporter;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/**
 * Must enclose every screen: React Native turns an uncaught render error into a native crash that
 * carries the error's message. A restart mounts the children again; the services keep running.
 */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordNonFatal(createCrashReport(error));
  }

  override render(): React.ReactNode {
    if (this.state.hasError) {
      return <CrashFallback onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
