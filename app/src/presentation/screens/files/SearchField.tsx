import { MAX_FILE_NAME_LENGTH } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MIN_TOUCH_SIZE, RADII, SPACE, TEXT_VARIANTS } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import type { Search } from './useSearch';

export function SearchField({ search }: { search: Search }): React.ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  if (search.text === null) {
    return null;
  }
  return (
    <View style={styles.box}>
      <Icon name="magnify" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('files.searchField')}
        placeholder={t('files.searchField')}
        placeholderTextColor={colors.textSecondary}
        value={search.text}
        onChangeText={search.setText}
        maxLength={MAX_FILE_NAME_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('files.closeSearch')}
        onPress={() => search.setText(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.md,
    marginTop: 12,
    paddingLeft: 12,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
