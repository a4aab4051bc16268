import type { FileItem } from '@homestow/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createAuthorizationHeaders } from '../../../../data/api-client';
import type { PdfDocumentProps } from '../../../../domain/adapters/pdf-document';
import { useColors } from '../../../hooks/useTheme';
import { useAccount } from '../../../providers/AccountProvider';
import { useViews } from '../../../providers/AppContext';
import { ProgressNotice } from '../ProgressNotice';
import { PageCounter, type PageCounterProps } from './PageCounter';

/** Returns undefined until the address and the token are known. The request then stays the same. */
function usePdfRequest(fileItemId: string): PdfDocumentProps['request'] | undefined {
  const { apiClient, connection } = useAccount();
  const [request, setRequest] = useState<PdfDocumentProps['request']>();
  useEffect(() => {
    void apiClient.verifySession().then(() => {
      const { baseUrl } = connection.store.getState();
      const headers = createAuthorizationHeaders(apiClient.sessionStore.getState().accessToken);
      setRequest(baseUrl ? { url: `${baseUrl}/files/${fileItemId}/stream`, headers } : null);
    });
  }, [apiClient, connection, fileItemId]);
  return request;
}

interface PdfPreviewProps {
  file: FileItem;
  onError(): void;
}

export function PdfPreview({ file, onError }: PdfPreviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const { PdfDocument } = useViews();
  const colors = useColors();
  const request = usePdfRequest(file.id);
  const [position, setPosition] = useState<PageCounterProps | null>(null);
  return (
    <>
      {request !== undefined && (
        <PdfDocument
          fileItemId={file.id}
          request={request}
          backgroundColor={colors.background}
          onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
          onError={onError}
        />
      )}
      {position ? (
        <PageCounter {...position} />
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <ProgressNotice title={t('viewer.opening')} />
        </View>
      )}
    </>
  );
}
