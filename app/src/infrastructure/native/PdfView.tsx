import { StyleSheet, View } from 'react-native';
import Pdf, { type Source } from 'react-native-pdf';
import type { PdfDocumentProps } from '../../domain/adapters/pdf-document';
import { getTemporaryPath } from './file-system';
import { PDF_DIRECTORY_NAME } from './fs-pdf-cache';

const FIT_WIDTH = 0;

/** Replaces the library's percentage text; the screen has its own indicator. */
function renderEmptyIndicator(): React.JSX.Element {
  return <View />;
}

export function PdfView({
  fileItemId,
  request,
  backgroundColor,
  onPageChange,
  onError,
}: PdfDocumentProps): React.JSX.Element {
  // The library resolves `cacheFileName` against the app's cache directory.
  const cacheFileName = `${PDF_DIRECTORY_NAME}/${fileItemId}.pdf`;
  const source: Source = request
    ? { uri: request.url, headers: request.headers, cache: true, cacheFileName }
    : { uri: `file://${getTemporaryPath(cacheFileName)}` };
  return (
    <Pdf
      source={source}
      // The default turns off certificate validation.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      renderActivityIndicator={renderEmptyIndicator}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={[styles.document, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({ document: { flex: 1 } });
