import type { FileItem } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FileSequence } from '../../../../infrastructure/services/file-sequence';
import { IconButton } from '../../../components/IconButton';
import { ThemedText } from '../../../components/ThemedText';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/theme';
import { useIsReadOnly } from '../../../hooks/useConnection';
import { useOverlay } from '../../../hooks/useOverlay';
import { formatCaptureDate } from '../../../i18n/format-media';
import { CastSheet } from '../cast/CastSheet';
import type { Casting } from '../cast/useCasting';
import { useMoreAction } from '../useViewerActions';

const TITLE_PROPS = {
  color: 'onMedia',
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
} as const;

interface GalleryHeaderProps {
  sequence: FileSequence;
  file: FileItem;
  casting: Casting;
}

export function GalleryHeader({ sequence, file, casting }: GalleryHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const moreAction = useMoreAction(file);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color="onMedia"
          onPress={navigation.goBack}
        />
      </View>
      <View
        accessible
        role="heading"
        // A screen reader takes over the swipe, so its users move with these actions.
        accessibilityActions={[
          { name: 'next', label: t('viewer.next') },
          { name: 'previous', label: t('viewer.previous') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          sequence.moveToNeighbor(nativeEvent.actionName === 'next' ? 1 : -1)
        }
        style={styles.title}
      >
        {file.takenAtLocal !== null && (
          <ThemedText {...TITLE_PROPS} variant="bodyStrong">
            {formatCaptureDate(file.takenAtLocal)}
          </ThemedText>
        )}
        <ThemedText {...TITLE_PROPS} variant="caption" ellipsizeMode="middle">
          {file.name}
        </ThemedText>
      </View>
      <View style={[styles.side, styles.trailingSide]}>
        {casting.isCastable && (
          <IconButton
            icon={casting.target ? 'cast-connected' : 'cast'}
            label={t('cast.title')}
            color="onMedia"
            isDisabled={isReadOnly}
            onPress={() => openSheet(<CastSheet onSelect={casting.selectTarget} />)}
          />
        )}
        <IconButton {...moreAction} color="onMedia" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  side: { width: 2 * MIN_TOUCH_SIZE, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});
