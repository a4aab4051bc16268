import { MAX_FILE_NAME_LENGTH } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { InputBox } from '../../components/InputBox';
import { SPACE } from '../../constants/theme';
import type { Search } from './useSearch';

export function SearchField({ search }: { search: Search }): React.ReactNode {
  const { t } = useTranslation();
  if (search.text === null) {
    return null;
  }
  return (
    <View style={styles.field}>
      <InputBox
        icon="magnify"
        role="searchbox"
        aria-label={t('files.searchField')}
        placeholder={t('files.searchField')}
        value={search.text}
        onChangeText={search.setText}
        maxLength={MAX_FILE_NAME_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailingButton={
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('files.closeSearch')}
            onPress={() => search.setText(null)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: SPACE.md, marginTop: 12 } });
