import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { useOverlay } from '../hooks/useOverlay';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface SheetAction {
  icon: IconName;
  label: string;
  onPress(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
}

/** A menu. It closes before the chosen action runs, so that the action can open another sheet. */
export function ActionSheet({ title, actions }: ActionSheetProps): React.JSX.Element {
  const { closeSheet } = useOverlay();
  return (
    <BottomSheet title={title}>
      <View>
        {actions.map(({ icon, label, onPress, isDestructive, isDisabled, isSelected }) => (
          <Touchable
            key={label}
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => {
              closeSheet();
              onPress();
            }}
            style={styles.row}
          >
            <IconTile icon={icon} tone={isDestructive ? 'danger' : 'brand'} size={36} />
            <ThemedText
              variant="bodyStrong"
              color={isDestructive ? 'danger' : 'text'}
              style={styles.label}
            >
              {label}
            </ThemedText>
            {isSelected && <Icon name="check" color="brand" />}
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACE.sm },
  label: { flex: 1 },
});
