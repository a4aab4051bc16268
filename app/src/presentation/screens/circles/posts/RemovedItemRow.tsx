import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { RADII, SPACE } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';

export function RemovedItemRow(): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name="file-hidden" color="textSecondary" />
      <ThemedText color="textSecondary" style={styles.text}>
        {t('posts.removedByOwner')}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.sm,
    padding: 12,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  text: { flex: 1 },
}));
