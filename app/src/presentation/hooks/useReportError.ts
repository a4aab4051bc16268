import { useCallback } from 'react';
import { reportUnexpectedError } from '../../domain/crash-report';
import { useServices } from '../providers/AppContext';

/** Returns a function that records a handled error as a non-fatal, unless it is an expected one. */
export function useReportError(): (error: unknown) => void {
  const { crashReporter } = useServices().adapters;
  return useCallback(error => reportUnexpectedError(crashReporter, error), [crashReporter]);
}
