import { commentTextSchema, type PostComment } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { FooterBar } from '../../../components/FooterBar';
import { IconButton } from '../../../components/IconButton';
import { InputBox } from '../../../components/InputBox';
import { ThemedText } from '../../../components/ThemedText';
import { useIsReadOnly } from '../../../hooks/useConnection';
import { useAccount } from '../../../providers/AccountProvider';
import { useDraftForm } from './useDraftForm';

interface CommentComposerProps {
  postId: string;
  onSent(comment: PostComment): void;
}

export function CommentComposer({ postId, onSent }: CommentComposerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { circles } = useAccount();
  const isReadOnly = useIsReadOnly();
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
      <InputBox
        multiline
        readOnly={form.isSubmitting}
        aria-label={t('comments.field')}
        placeholder={t('comments.field')}
        value={form.values.text}
        onChangeText={text => form.setFieldValue('text', text)}
        trailingButton={
          <IconButton
            icon="send"
            color="brand"
            label={t('comments.send')}
            isDisabled={isBlank || isReadOnly || form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      />
    </FooterBar>
  );
}
