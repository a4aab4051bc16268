import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { useConnectionStatus } from '../hooks/useConnection';
import { useColors } from '../hooks/useTheme';
import { describeError } from '../i18n/error-text';
import { ListEmptyState } from './ListEmptyState';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown };
}

/** Takes the place of a query's content while it has no data: a spinner, or the error with a retry. */
export function QueryPlaceholder({ query }: QueryPlaceholderProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const status = useConnectionStatus();
  if (!query.error || query.isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.brand}
        style={styles.spinner}
      />
    );
  }
  // The connection banner has the retry, and the query refetches when the connection is back.
  if (status === 'offline' || status === 'phone_offline') {
    return (
      <ListEmptyState
        icon="lan-disconnect"
        title={t('connection.notCachedTitle')}
        message={t(`connection.notCachedText.${status}`)}
      />
    );
  }
  return (
    <ListEmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={describeError(t, query.error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: query.refetch }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.lg } });
