import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../../domain/errors';
import { ListEmptyState } from '../../components/ListEmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';

interface SharedContentLayoutProps<Data> extends ScreenHeaderProps {
  resource: 'circles' | 'posts';
  query: UseQueryResult<Data>;
  children(data: Data): React.ReactNode;
}

/** A screen about one circle or post. When access to it ends, its cached content is not shown. */
export function SharedContentLayout<Data>({
  resource,
  query,
  children,
  ...headerProps
}: SharedContentLayoutProps<Data>): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isApiError(query.error, 'not_found')) {
    return (
      <ScreenLayout title={headerProps.title}>
        <ScrollContent>
          <ListEmptyState
            icon="eye-off-outline"
            title={t(`${resource}.unavailableTitle`)}
            message={t(`${resource}.unavailableText`)}
            action={{
              label: t('circles.backToCircles'),
              onPress: () => navigation.navigate('Home', { screen: 'Circles' }, { pop: true }),
            }}
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout {...headerProps}>
      {query.data ? children(query.data) : <QueryPlaceholder query={query} />}
    </ScreenLayout>
  );
}
