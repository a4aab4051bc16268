import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PageSection } from '../../../../domain/page-layout';
import { DeviceImage } from '../../../components/DeviceImage';
import { TextButton } from '../../../components/TextButton';
import { ThemedText } from '../../../components/ThemedText';
import { CARD_SHADOW, SPACE } from '../../../constants/theme';
import { createThemedStyles, useColors } from '../../../hooks/useTheme';
import { useImageStatus } from '../useImageStatus';
import { ZoomedImage } from '../ZoomedImage';

export const PAGE_GAP = SPACE.sm;

interface PageImageProps {
  section: PageSection;
  pageNumber: number;
  isZoomed: boolean;
}

export function PageImage({ section, pageNumber, isZoomed }: PageImageProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { status, attemptCount, listeners, retry } = useImageStatus();
  return (
    <View style={[styles.page, { height: section.height - PAGE_GAP }]}>
      <View
        accessible
        role="img"
        aria-label={t('viewer.page', { pageNumber })}
        style={StyleSheet.absoluteFill}
      >
        <DeviceImage key={attemptCount} path={section.url} resizeMode="contain" {...listeners} />
        {isZoomed && status === 'loaded' && <ZoomedImage path={section.url} />}
      </View>
      {status === 'loading' && <ActivityIndicator aria-hidden color={colors.brand} />}
      {status === 'failed' && (
        <>
          <ThemedText color="textSecondary">{t('common.loadFailed')}</ThemedText>
          <TextButton label={t('common.retry')} onPress={retry} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: PAGE_GAP,
    marginHorizontal: PAGE_GAP,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));
