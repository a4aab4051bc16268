import { fireEvent, render, screen } from '@testing-library/react-native';
import { FastImageView } from '../../src/infrastructure/native/FastImageView';
import { PdfView } from '../../src/infrastructure/native/PdfView';
import { VideoPlayerView } from '../../src/infrastructure/native/VideoPlayerView';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/caches' }));

it('reports the empty image of an iOS cache miss as an error', () => {
  const onError = jest.fn();
  render(<FastImageView url="http://drive.local/a" headers={null} onError={onError} />);

  fireEvent(screen.root, 'load', { nativeEvent: { width: 0, height: 0 } });

  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports a video that loads without a picture as an error', () => {
  const onError = jest.fn();
  const source = { url: 'http://drive.local/a', title: 'a.webm', startSeconds: 0 };
  render(<VideoPlayerView kind="video" source={source} onError={onError} />);

  fireEvent(screen.root, 'load', { duration: 5, naturalSize: { width: 0, height: 0 } });

  expect(onError).toHaveBeenCalledTimes(1);
});

it('validates certificates for a PDF download', () => {
  render(<PdfView fileItemId="1" request={{ url: 'https://relay.test/a', headers: {} }} />);

  expect(screen.root.props.trustAllCerts).toBe(false);
});

it('opens a PDF from the cache directory when there is no request', () => {
  render(<PdfView fileItemId="1" request={null} />);

  expect(screen.root.props.source).toEqual({ uri: 'file:///caches/pdf/1.pdf' });
});
