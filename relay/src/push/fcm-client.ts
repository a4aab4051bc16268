import type { PushRequest, PushResponse } from '@homestow/runtime';
import { z } from 'zod';
import type { RelayConfiguration } from '../configuration';
import { createFcmMessage } from './fcm-message';
import { postWithRetry } from './post-with-retry';
import { loadServiceAccount, type ServiceAccount } from './service-account';

const errorResponseSchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

function listErrorCodes(bodyText: string): string[] {
  try {
    const { details } = errorResponseSchema.parse(JSON.parse(bodyText)).error;
    return details.flatMap(detail => detail.errorCode ?? []);
  } catch {
    return [];
  }
}

/** A client of the FCM HTTP v1 API. */
export class FcmClient {
  constructor(
    private readonly fcmUrl: string,
    private readonly serviceAccount: ServiceAccount,
  ) {}

  async sendMessage(request: PushRequest): Promise<PushResponse> {
    const { serviceAccount } = this;
    const { status, bodyText } = await postWithRetry(
      new URL(`/v1/projects/${serviceAccount.projectId}/messages:send`, this.fcmUrl).href,
      JSON.stringify({ message: createFcmMessage(request) }),
      {
        Authorization: `Bearer ${await serviceAccount.getAccessToken()}`,
        'Content-Type': 'application/json',
      },
    );
    if (status === 200) {
      return { result: 'sent' };
    }
    const errorCodes = listErrorCodes(bodyText);
    // A bare 404 can mean a wrong project and a 400 a wrong payload, so neither drops the token.
    if (status === 404 && errorCodes.includes('UNREGISTERED')) {
      return { result: 'unregistered' };
    }
    if (status === 401) {
      serviceAccount.discardAccessToken();
    }
    throw new Error(`FCM answered with status ${status}, errorCode [${errorCodes.join()}]`);
  }
}

/** Returns null if the relay has no FCM credentials. */
export async function loadFcmClient(configuration: RelayConfiguration): Promise<FcmClient | null> {
  const { fcmUrl, fcmCredentialsFile } = configuration;
  return fcmCredentialsFile
    ? new FcmClient(fcmUrl, await loadServiceAccount(fcmCredentialsFile))
    : null;
}
