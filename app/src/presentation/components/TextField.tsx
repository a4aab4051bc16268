import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { ThemedText } from './ThemedText';

export interface TextFieldProps extends InputBoxProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const caption = error ?? hint;
  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="label">
        {label}
      </ThemedText>
      <InputBox
        aria-label={label}
        accessibilityHint={caption}
        isInvalid={error !== undefined}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailingButton={
          secureTextEntry && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              color="textSecondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...inputProps}
      />
      {caption !== undefined && (
        <ThemedText aria-live="polite" variant="caption" color={error ? 'danger' : 'textSecondary'}>
          {caption}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
