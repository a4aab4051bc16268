import { postTextSchema, type Circle, type FileItem } from '@homestow/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileThumbnail } from '../../../components/FileThumbnail';
import { FilterChip } from '../../../components/FilterChip';
import { FormField } from '../../../components/FormField';
import { SubmitButton } from '../../../components/SubmitButton';
import { ThemedText } from '../../../components/ThemedText';
import { RADII, SPACE } from '../../../constants/theme';
import { useIsReadOnly } from '../../../hooks/useConnection';
import { useOpenTarget } from '../../../hooks/useOpenTarget';
import { useOverlay } from '../../../hooks/useOverlay';
import { describeFiles } from '../../../i18n/file-text';
import { useAccount } from '../../../providers/AccountProvider';
import { useDraftForm } from './useDraftForm';

const MAX_THUMBNAIL_COUNT = 3;

export interface PostFormProps {
  files: FileItem[];
  circles: Circle[];
  /** The circle whose feed is open. Without it, the user chooses one of `circles`. */
  circleId?: string;
  onDone?(): void;
}

export function PostForm({ files, circles, circleId, onDone }: PostFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const account = useAccount();
  const isReadOnly = useIsReadOnly();
  const { closeSheet, showMessage } = useOverlay();
  // Of several circles none is preselected, so that one hasty tap cannot reach the wrong people.
  const [chosenCircle, setChosenCircle] = useState(circles.length === 1 ? circles[0] : undefined);
  const targetCircleId = circleId ?? chosenCircle?.id;

  async function sendPost(text: string): Promise<void> {
    if (!targetCircleId) {
      return;
    }
    const fileItemIds = files.map(file => file.id);
    await account.circles.createPost({ circleId: targetCircleId, fileItemIds, text });
    closeSheet();
    onDone?.();
    if (!circleId) {
      showMessage(t('posts.sent', { name: chosenCircle?.name }), {
        label: t('posts.view'),
        onPress: () => openTarget({ screen: 'circle', circleId: targetCircleId }),
      });
    }
  }

  const form = useDraftForm({
    draftKey: 'newPost',
    schema: postTextSchema,
    errorTexts: t('posts.sendErrors', { returnObjects: true }),
    sendText: sendPost,
  });

  return (
    <>
      <View style={styles.files}>
        {files.slice(0, MAX_THUMBNAIL_COUNT).map(file => (
          <FileThumbnail key={file.id} file={file} style={styles.thumbnail} />
        ))}
        <ThemedText variant="bodyStrong" numberOfLines={2} style={styles.summary}>
          {describeFiles(t, files)}
        </ThemedText>
      </View>
      {!circleId && (
        <View>
          <ThemedText variant="label">{t('posts.chooseCircle')}</ThemedText>
          <View role="radiogroup" style={styles.chips}>
            {circles.map(circle => (
              <View key={circle.id} style={styles.chip}>
                <FilterChip
                  label={circle.name}
                  isSelected={circle.id === targetCircleId}
                  onPress={() => setChosenCircle(circle)}
                />
              </View>
            ))}
          </View>
        </View>
      )}
      <FormField
        form={form}
        name="text"
        label={t('posts.message')}
        hint={files.some(file => file.isFolder) ? t('posts.directoryHint') : undefined}
        multiline
      />
      <SubmitButton
        form={form}
        label={t('posts.send')}
        isDisabled={!targetCircleId || isReadOnly}
      />
    </>
  );
}

const styles = StyleSheet.create({
  files: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  thumbnail: { width: 52, height: 52, borderRadius: RADII.md },
  summary: { flex: 1, marginLeft: SPACE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  chip: { maxWidth: '100%' },
});
