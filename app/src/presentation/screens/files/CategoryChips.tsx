import { FILE_CATEGORIES, type FileCategory } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { SPACE } from '../../constants/theme';

interface CategoryChipsProps {
  selectedCategory: FileCategory | undefined;
  onSelect(category: FileCategory | undefined): void;
}

export function CategoryChips({
  selectedCategory,
  onSelect,
}: CategoryChipsProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View role="radiogroup">
      <FontScaleLimit>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        >
          {[undefined, ...FILE_CATEGORIES].map(category => (
            <FilterChip
              key={category ?? 'all'}
              label={t(`files.categories.${category ?? 'all'}`)}
              isSelected={category === selectedCategory}
              onPress={() => onSelect(category)}
            />
          ))}
        </ScrollView>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
