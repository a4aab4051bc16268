import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { QueryPlaceholder } from './QueryPlaceholder';
import { RowGroup } from './RowGroup';
import { TextButton } from './TextButton';

interface PagedRowGroupProps<Item> extends PropsWithChildren {
  query: PagedQuery<Item>;
  title?: string;
  renderRow(item: Item): ReactNode;
}

/** A `RowGroup` for a list that is short and never empty. `children` are its last rows. */
export function PagedRowGroup<Item extends { id: string }>({
  query,
  title,
  renderRow,
  children,
}: PagedRowGroupProps<Item>): React.JSX.Element {
  const { t } = useTranslation();
  if (!query.data) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <RowGroup title={title}>
      {query.data.map(item => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {query.hasNextPage && (
        <TextButton
          label={t('common.showMore')}
          isDisabled={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
      {children}
    </RowGroup>
  );
}
