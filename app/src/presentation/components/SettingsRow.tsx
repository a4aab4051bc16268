import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface SettingsRowProps {
  /** The name of an icon, or a view such as an avatar. */
  icon: IconName | React.JSX.Element;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Replaces the chevron. */
  trailingContent?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function SettingsRow({
  icon,
  title,
  subtitle,
  tone,
  trailingContent,
  onPress,
  isDisabled,
  children,
}: SettingsRowProps): React.JSX.Element {
  const isLargeText = useIsLargeText();
  const iconView = typeof icon === 'string' ? <IconTile icon={icon} tone={tone} /> : icon;
  const content = (
    <>
      {!isLargeText && iconView}
      <View style={styles.text}>
        <ThemedText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="caption" color="textSecondary">
            {subtitle}
          </ThemedText>
        )}
        {children && <View style={styles.details}>{children}</View>}
      </View>
      {trailingContent ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  );
  return onPress ? (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
  text: { flex: 1 },
  details: { marginTop: SPACE.xs },
});
