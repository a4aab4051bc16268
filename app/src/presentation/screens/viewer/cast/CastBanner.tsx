import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useOverlay } from '../../../hooks/useOverlay';
import { describeError } from '../../../i18n/error-text';
import type { Casting } from './useCasting';

export function CastBanner({ casting }: { casting: Casting }): React.ReactNode {
  const { t } = useTranslation();
  const { showMessage } = useOverlay();
  const { target, error, isCastable, selectTarget } = casting;
  if (!target) {
    return null;
  }

  function stopCasting(): void {
    selectTarget(null);
    if (!error) {
      showMessage(t('cast.stopped'));
    }
  }

  const status = isCastable ? 'showing' : 'photosOnly';
  return (
    <NoticeBanner
      isFullWidth
      tone={error ? 'danger' : 'brand'}
      icon={error ? 'television-off' : 'television'}
      title={t(`cast.${error ? 'failed' : status}`, { name: target.name })}
      message={error ? describeError(t, error) : undefined}
      action={{ label: t('cast.stop'), onPress: stopCasting }}
    />
  );
}
