import { useState } from 'react';
import { useStore } from 'zustand';
import { createAuthorizationHeaders } from '../../data/api-client';
import type { RemoteImageProps } from '../../domain/adapters/remote-image';
import { useAccount } from '../providers/AccountProvider';
import { useViews } from '../providers/AppContext';

interface DeviceImageProps extends Partial<Omit<RemoteImageProps, 'url' | 'headers'>> {
  /** A path on the drive, such as `FileItem.thumbnailUrl`. */
  path: string;
}

/** An authenticated image from the drive that fills its parent. */
export function DeviceImage({
  path,
  resizeMode = 'cover',
  onLoad,
  onError,
}: DeviceImageProps): React.ReactNode {
  const { RemoteImage } = useViews();
  const { apiClient, connection } = useAccount();
  const { baseUrl, device } = useStore(connection.store);
  const accessToken = useStore(apiClient.sessionStore, session => session.accessToken);

  // The native view does not retry. It is unmounted after a failure, until the request differs.
  const requestKey = [baseUrl, path, accessToken].join();
  const [failedRequestKey, setFailedRequestKey] = useState<string | null>(null);
  if (failedRequestKey === requestKey) {
    return null;
  }
  return (
    <RemoteImage
      url={`${baseUrl ?? device.localUrls[0] ?? device.remoteUrl}${path}`}
      headers={baseUrl ? createAuthorizationHeaders(accessToken) : null}
      resizeMode={resizeMode}
      onLoad={onLoad}
      onError={() => {
        setFailedRequestKey(requestKey);
        void apiClient.refreshExpiredSession();
        onError?.();
      }}
    />
  );
}
