import { commentTextSchema, type PostComment } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ThemedText } from '../../../components/ThemedText';
import { MIN_TOUCH_SIZE, RADII, SPACE, TEXT_VARIANTS } from '../../../constants/theme';
import { useIsReadOnly } from '../../../hooks/useConnection';
import { createThemedStyles, useColors } from '../../../hooks/useTheme';
import { useAccount } from '../../../providers/AccountProvider';
import { FooterBar } from '../FooterBar';
import { useDraftForm } from './useDraftForm';

interface CommentComposerProps {
  postId: string;
  onSent(comment: PostComment): void;
}

export function CommentComposer({ postId, onSent }: CommentComposerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { circles } = useAccount();
  const isReadOnly = useIsReadOnly();
  const colors = useColors();
  const styles = useStyles();
  const form = useDraftForm({
    draftKey: postId,
    schema: commentTextSchema,
    sendText: async text => {
      onSent(await circles.createComment(postId, text));
      form.resetForm({ values: { text: '' } });
    },
  });
  const isBlank = form.values.text.trim() === '';
  const errorText = isBlank ? undefined : (form.errors.text ?? form.submitError);

  return (
    <FooterBar>
      {errorText !== undefined && (
        <ThemedText role="alert" variant="caption" color="danger">
          {errorText}
        </ThemedText>
      )}
      <View style={styles.box}>
        <TextInput
          multiline
          readOnly={form.isSubmitting}
          aria-label={t('comments.field')}
          placeholder={t('comments.field')}
          placeholderTextColor={colors.textSecondary}
          value={form.values.text}
          onChangeText={text => form.setFieldValue('text', text)}
          style={styles.input}
        />
        <IconButton
          icon="send"
          color="brand"
          label={t('comments.send')}
          isDisabled={isBlank || isReadOnly || form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
    </FooterBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: SPACE.xs,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 3 * MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    // A multiline input on iOS ignores paddingVertical at its top.
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: RADII.xl,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    color: colors.text,
  },
}));
