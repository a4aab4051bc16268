import type { FileItem } from '@homestow/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../../../domain/errors';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAccount } from '../../../providers/AccountProvider';
import { NoPreview } from '../NoPreview';
import { ProgressNotice } from '../ProgressNotice';
import { PageList } from './PageList';

/** A document as page images that the drive renders. */
export function RenderedPreview({ file }: { file: FileItem }): React.JSX.Element {
  const { t } = useTranslation();
  const { previews } = useAccount();
  // A file's content never changes, so this query is outside the `files` topic.
  const query = useQuery({
    queryKey: ['previews', file.id],
    queryFn: ({ signal }) => previews.waitForPreview(file.id, signal),
  });
  const { data: preview, error } = query;

  function renderStatus(): React.JSX.Element {
    if (isApiError(error, 'not_found')) {
      return <NoPreview file={file} reason={error.details.noPreviewReason ?? 'unsupported'} />;
    }
    return error ? (
      <QueryPlaceholder query={query} />
    ) : (
      <ProgressNotice title={t('viewer.preparingTitle')} message={t('viewer.preparingText')} />
    );
  }

  return preview ? (
    <PageList pages={preview.pages} />
  ) : (
    <ScrollContent>{renderStatus()}</ScrollContent>
  );
}
