import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { TextButton } from '../../../components/TextButton';
import { ThemedText } from '../../../components/ThemedText';
import { SPACE } from '../../../constants/theme';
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
  if (error) {
    return (
      <NoticeBanner
        isFullWidth
        tone="danger"
        icon="television-off"
        title={t('cast.failed', { name: target.name })}
        message={describeError(t, error)}
        action={{ label: t('cast.stop'), onPress: () => selectTarget(null) }}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Icon name="television" size={20} color="onMedia" />
      <ThemedText aria-live="polite" variant="label" color="onMedia" style={styles.text}>
        {t(isCastable ? 'cast.showing' : 'cast.photosOnly', { name: target.name })}
      </ThemedText>
      <TextButton
        label={t('cast.stop')}
        color="onMedia"
        onPress={() => {
          selectTarget(null);
          showMessage(t('cast.stopped'));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  text: { flex: 1 },
});
