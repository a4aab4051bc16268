import type { Captcha } from '@homestow/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { ThemedText } from '../../components/ThemedText';
import { CODE_INPUT_PROPS } from '../../constants/input-props';
import { LIGHT_COLORS, RADII, SPACE } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { describeError } from '../../i18n/error-text';
import type { SignInForm } from './useSignIn';

const CAPTCHA_HEIGHT = 72;

interface CaptchaFieldProps {
  form: SignInForm;
  captchaQuery: UseQueryResult<Captcha>;
}

function CaptchaImage({ query }: { query: UseQueryResult<Captcha> }): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  if (query.isFetching) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />;
  }
  if (query.isSuccess) {
    return (
      <Image
        accessible
        role="img"
        aria-label={t('signIn.captchaImage')}
        source={{ uri: query.data.image }}
        resizeMode="contain"
        style={styles.image}
      />
    );
  }
  return (
    <ThemedText
      variant="caption"
      color={query.isError ? 'danger' : 'textSecondary'}
      align="center"
      style={styles.message}
    >
      {query.isError ? describeError(t, query.error) : t('signIn.captchaPending')}
    </ThemedText>
  );
}

/** The captcha's image, its refresh button and the field for its answer. */
export function CaptchaField({ form, captchaQuery }: CaptchaFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setFieldValue, setFieldTouched } = form;
  const captchaId = captchaQuery.data?.id;

  useEffect(() => {
    void setFieldValue('answer', '', false);
    void setFieldTouched('answer', false, false);
  }, [captchaId, setFieldValue, setFieldTouched]);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.frame}>
          <CaptchaImage query={captchaQuery} />
        </View>
        <IconButton
          icon="refresh"
          color="brand"
          label={t('signIn.refreshCaptcha')}
          isDisabled={!captchaQuery.isEnabled || captchaQuery.isFetching}
          onPress={captchaQuery.refetch}
        />
      </View>
      <FormField
        form={form}
        name="answer"
        label={t('signIn.answer')}
        hint={t('signIn.answerHint')}
        {...CODE_INPUT_PROPS}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  frame: {
    flex: 1,
    minHeight: CAPTCHA_HEIGHT,
    boxSizing: 'content-box',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The image has a light background in both color schemes.
  image: { width: '100%', height: CAPTCHA_HEIGHT, backgroundColor: LIGHT_COLORS.surface },
  message: { padding: SPACE.sm },
}));
