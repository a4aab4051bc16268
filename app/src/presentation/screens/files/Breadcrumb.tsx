import type { FileAncestor } from '@homestow/contract';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { ThemedText } from '../../components/ThemedText';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';

interface BreadcrumbProps {
  /** From the top level down to the open directory; empty at the root. */
  path: FileAncestor[];
  rootLabel?: string;
  onNavigate(path: FileAncestor[]): void;
}

export function Breadcrumb({ path, rootLabel, onNavigate }: BreadcrumbProps): React.JSX.Element {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollView.current?.scrollToEnd({ animated: false });
  const labels = [rootLabel ?? t('files.root'), ...path.map(directory => directory.name)];
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      contentContainerStyle={styles.row}
    >
      <FontScaleLimit>
        {labels.slice(0, -1).map((label, depth) => (
          <Fragment key={depth}>
            <TextButton label={label} onPress={() => onNavigate(path.slice(0, depth))} />
            <Icon name="chevron-right" size={16} color="textSecondary" />
          </Fragment>
        ))}
        <ThemedText variant="bodyStrong" style={styles.currentLabel}>
          {labels.at(-1)}
        </ThemedText>
      </FontScaleLimit>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', paddingLeft: SPACE.sm },
  currentLabel: { paddingHorizontal: SPACE.sm },
});
