import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { RADII, SPACE } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';

export interface PageCounterProps {
  pageNumber: number;
  pageCount: number;
}

export function PageCounter({ pageNumber, pageCount }: PageCounterProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={useStyles().pill}>
      <ThemedText variant="label" color="onMedia">
        {t('viewer.pageCounter', { pageNumber, pageCount })}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    position: 'absolute',
    bottom: SPACE.md,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
}));
