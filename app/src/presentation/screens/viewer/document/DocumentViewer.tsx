import { MEGABYTE, type FileItem } from '@homestow/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScrollContent } from '../../../components/ScrollContent';
import { NoPreview } from '../NoPreview';
import { useMoreAction } from '../useViewerActions';
import { ViewerToolbar } from '../ViewerToolbar';
import { PdfPreview } from './PdfPreview';
import { RenderedPreview } from './RenderedPreview';

/** The native PDF view downloads the whole file before it shows the first page. */
const MAX_NATIVE_PDF_BYTES = 25 * MEGABYTE;

function DocumentContent({ file }: { file: FileItem }): React.JSX.Element {
  const [hasPdfFailed, setHasPdfFailed] = useState(false);
  const isSmallPdf = file.mimeType === 'application/pdf' && file.sizeBytes <= MAX_NATIVE_PDF_BYTES;
  if (isSmallPdf && !hasPdfFailed) {
    return <PdfPreview file={file} onError={() => setHasPdfFailed(true)} />;
  }
  // The drive's page images replace a failed PDF view, or its answer names the cause.
  if (file.previewable || hasPdfFailed) {
    return <RenderedPreview file={file} />;
  }
  return (
    <ScrollContent>
      <NoPreview file={file} reason="unsupported" />
    </ScrollContent>
  );
}

/** The Viewer for every file that is not a photo, a video or music. */
export function DocumentViewer({ file }: { file: FileItem }): React.JSX.Element {
  return (
    <ScreenLayout title={file.name} trailingActions={[useMoreAction(file)]}>
      <View style={styles.content}>
        <DocumentContent file={file} />
      </View>
      <ViewerToolbar file={file} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
