import { useTranslation } from 'react-i18next';
import type { Playback } from '../../../../infrastructure/services/playback/playback';
import type { PlaybackState } from '../../../../infrastructure/services/playback/playback-state';
import { ListEmptyState } from '../../../components/ListEmptyState';
import { describeFailure } from '../../../i18n/error-text';
import { NoPreview } from '../NoPreview';

interface PlaybackFailureProps {
  playback: Playback;
  failure: NonNullable<PlaybackState['failure']>;
}

export function PlaybackFailure({ playback, failure }: PlaybackFailureProps): React.JSX.Element {
  const { t } = useTranslation();
  if (failure === 'undecodable') {
    return <NoPreview file={playback.file} reason="undecodable" />;
  }
  return (
    <ListEmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('playback.failed')}
      message={describeFailure(t, failure)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: () => playback.play() }}
    />
  );
}
