import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/error-text';
import { useOverlayStore } from '../providers/OverlayContext';
import type { SnackbarMessage } from '../store/overlay.store';
import { useReportError } from './useReportError';

export interface OverlayActions {
  /** `sheet` renders a `BottomSheet`. It replaces the sheet that is open. */
  openSheet(sheet: React.JSX.Element): void;
  closeSheet(): void;
  showMessage(text: string, action?: SnackbarMessage['action']): void;
  showError(error: unknown): void;
}

export function useOverlay(): OverlayActions {
  const { t } = useTranslation();
  const store = useOverlayStore();
  const reportError = useReportError();
  return useMemo(
    () => ({
      // The snackbar of an earlier action would cover the sheet's buttons.
      openSheet: sheet => store.setState({ sheet, message: null }),
      closeSheet: () => store.setState({ sheet: null }),
      showMessage: (text, action) => store.setState({ message: { text, action } }),
      showError: error => {
        reportError(error);
        store.setState({ message: { text: describeError(t, error) } });
      },
    }),
    [reportError, store, t],
  );
}
