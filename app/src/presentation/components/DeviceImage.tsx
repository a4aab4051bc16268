import { useState } from 'react';
import { useStore } from 'zustand';
import { listImageRequests, type ImageRequest } from '../../data/image-requests';
import type { RemoteImageProps } from '../../domain/adapters/remote-image';
import { useIsReadOnly } from '../hooks/useConnection';
import { useAccount } from '../providers/AccountProvider';
import { useViews } from '../providers/AppContext';

interface DeviceImageProps extends Partial<Omit<RemoteImageProps, 'url' | 'headers'>> {
  /** A path on the drive, such as `FileItem.thumbnailUrl`. */
  path: string;
}

/**
 * An authenticated image from the drive that fills its parent. After a failure it loads again when
 * the address or the access token changes.
 */
export function DeviceImage(props: DeviceImageProps): React.JSX.Element {
  // The key stops a recycled list cell from showing the image of its previous path.
  return <ImageLoader key={props.path} {...props} />;
}

function ImageLoader({
  path,
  resizeMode = 'cover',
  onLoad,
  onError,
}: DeviceImageProps): React.ReactNode {
  const { RemoteImage } = useViews();
  const { apiClient, connection } = useAccount();
  const connectionState = useStore(connection.store);
  const accessToken = useStore(apiClient.sessionStore, session => session.accessToken);
  const isReadOnly = useIsReadOnly();
  const [failures, setFailures] = useState({ attemptKey: '', count: 0 });
  // A loaded image keeps its request, because the native view goes blank while it loads another.
  const [loadedRequest, setLoadedRequest] = useState<ImageRequest | null>(null);

  const attemptKey = [connectionState.baseUrl, isReadOnly, accessToken].join();
  const failureCount = failures.attemptKey === attemptKey ? failures.count : 0;
  const requests = listImageRequests(connectionState, accessToken, path);
  const request = loadedRequest ?? requests[failureCount];

  async function handleError(): Promise<void> {
    setLoadedRequest(null);
    setFailures({ attemptKey, count: failureCount + 1 });
    if (failureCount + 1 < requests.length) {
      return;
    }
    if (connectionState.baseUrl) {
      await apiClient.verifySession();
    }
    const isConnecting = !connectionState.baseUrl && !isReadOnly;
    if (!isConnecting && apiClient.sessionStore.getState().accessToken === accessToken) {
      onError?.();
    }
  }

  return (
    request && (
      <RemoteImage
        // A late failure of an earlier request must not count against this one.
        key={JSON.stringify(request)}
        {...request}
        resizeMode={resizeMode}
        onLoad={() => {
          setLoadedRequest(request);
          onLoad?.();
        }}
        onError={handleError}
      />
    )
  );
}
