import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Playback } from '../../../../infrastructure/services/playback/playback';
import { isPlaybackActive } from '../../../../infrastructure/services/playback/playback-state';
import { IconButton, type IconButtonProps } from '../../../components/IconButton';

interface PlayButtonProps extends Pick<IconButtonProps, 'color' | 'size'> {
  playback: Playback;
}

export function PlayButton({ playback, ...buttonProps }: PlayButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isActive = useStore(playback.store, isPlaybackActive);
  const idleAction = useStore(playback.store, state => (state.hasEnded ? 'replay' : 'play'));
  const action = isActive ? 'pause' : idleAction;
  return (
    <IconButton
      {...buttonProps}
      icon={action}
      label={t(`playback.${action}`)}
      onPress={() => (isActive ? playback.pause() : playback.play())}
    />
  );
}
