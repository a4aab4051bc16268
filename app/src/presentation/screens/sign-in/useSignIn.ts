import {
  CAPTCHA_LIFETIME_MS,
  MINUTE_MS,
  type Captcha,
  type SignInRequest,
} from '@homestow/contract';
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { DeviceProfile } from '../../../domain/device-profile';
import { ApiError, ConnectionError } from '../../../domain/errors';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../providers/AppContext';

type SignInValues = Omit<SignInRequest, 'captchaId'>;
export type SignInForm = SchemaForm<SignInValues>;

interface SignInAttempt {
  captchaQuery: UseQueryResult<Captcha>;
  signIn(values: SignInValues): Promise<void>;
}

/** Keeps an unused captcha of `device` ready: it is replaced before it expires and after a failure. */
export function useSignIn(device: DeviceProfile | null): SignInAttempt {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['captcha', device?.deviceCode];
  const captchaQuery = useQuery({
    queryKey,
    queryFn: device ? () => services.signIn.fetchCaptcha(device) : skipToken,
    refetchInterval: CAPTCHA_LIFETIME_MS - MINUTE_MS,
  });

  async function signIn(values: SignInValues): Promise<void> {
    if (!device || !captchaQuery.data) {
      throw new ConnectionError('the device has not provided a captcha');
    }
    try {
      await services.signIn.submitSignIn(device, { ...values, captchaId: captchaQuery.data.id });
    } catch (error) {
      if (error instanceof ApiError && error.details.captcha) {
        queryClient.setQueryData(queryKey, error.details.captcha);
      } else {
        void captchaQuery.refetch();
      }
      throw error;
    }
  }

  return { captchaQuery, signIn };
}
