import { Pressable, Switch } from 'react-native';
import { useColors } from '../hooks/useTheme';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface SwitchRowProps extends Pick<SettingsRowProps, 'icon' | 'title' | 'subtitle'> {
  value: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): React.JSX.Element {
  const colors = useColors();
  // The switch alone is smaller than a touch target, so a tap on its row toggles it too.
  return (
    <Pressable accessible={false} focusable={false} onPress={() => onValueChange(!value)}>
      <SettingsRow
        {...rowProps}
        trailingContent={
          <Switch
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={onValueChange}
            thumbColor={colors.onMedia}
            trackColor={{ true: colors.brand, false: colors.controlBorder }}
          />
        }
      />
    </Pressable>
  );
}
