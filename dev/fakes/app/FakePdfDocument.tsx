import { View } from 'react-native';
import type { PdfDocumentProps } from '../../../app/src/domain/adapters/pdf-document';

/** Shows nothing. A test reads the props of the `pdf-document` element and fires its events. */
export function FakePdfDocument(props: PdfDocumentProps): React.JSX.Element {
  return <View {...props} testID="pdf-document" />;
}
