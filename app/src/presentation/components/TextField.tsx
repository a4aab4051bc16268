import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADII, SPACE, TEXT_VARIANTS } from '../constants/theme';
import { createThemedStyles, useColors } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const caption = error ?? hint;
  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="label">
        {label}
      </ThemedText>
      <View style={[styles.box, error !== undefined && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          style={styles.input}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {caption !== undefined && (
        <ThemedText aria-live="polite" variant="caption" color={error ? 'danger' : 'textSecondary'}>
          {caption}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: SPACE.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderRadius: RADII.md,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    color: colors.text,
  },
}));
