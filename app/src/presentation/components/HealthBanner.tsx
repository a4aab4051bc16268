import { useTranslation } from 'react-i18next';
import { useDevice } from '../hooks/useDevice';
import { NoticeBanner } from './NoticeBanner';

/** Tells the owner what to do about the drive's most urgent health problem. */
export function HealthBanner(): React.ReactNode {
  const { t } = useTranslation();
  const device = useDevice().data;
  const problem = device?.healthProblems[0];
  return (
    problem && (
      <NoticeBanner
        isFullWidth
        tone={device.health === 'failed' ? 'danger' : 'warning'}
        icon="alert-outline"
        title={t(`health.${problem}.title`)}
        message={t(`health.${problem}.advice`)}
      />
    )
  );
}
