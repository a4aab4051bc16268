import { fileNameSchema, type FileItem } from '@homestow/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { splitFileName } from '../../../domain/download-name';
import { BottomSheet } from '../../components/BottomSheet';
import { FormField } from '../../components/FormField';
import { SubmitButton } from '../../components/SubmitButton';
import { useOverlay } from '../../hooks/useOverlay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAccount } from '../../providers/AccountProvider';

const nameFormSchema = z.object({ fileName: fileNameSchema });

interface NameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** The length of the prefix of `initialName` that typing replaces. */
  selectedLength?: number;
  saveName(name: string): Promise<FileItem>;
  onDone?(file: FileItem): void;
}

function NameSheet(props: NameSheetProps): React.JSX.Element {
  const { title, submitLabel, initialName = '', selectedLength = 0, saveName, onDone } = props;
  const { t } = useTranslation();
  const { closeSheet, showMessage } = useOverlay();
  const [hasHadFocus, setHasHadFocus] = useState(false);
  const form = useSchemaForm({
    initialValues: { fileName: initialName },
    schema: nameFormSchema,
    onSubmit: async ({ fileName }) => {
      const file = await saveName(fileName);
      closeSheet();
      if (file.name !== fileName) {
        showMessage(t('files.nameTaken', { name: file.name }));
      }
      onDone?.(file);
    },
  });

  return (
    <BottomSheet title={title}>
      <FormField
        form={form}
        name="fileName"
        label={t('files.name')}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        selection={hasHadFocus ? undefined : { start: 0, end: selectedLength }}
        onFocus={() => setHasHadFocus(true)}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={submitLabel} />
    </BottomSheet>
  );
}

export interface NewDirectorySheetProps extends Pick<NameSheetProps, 'onDone'> {
  parentId: string | null;
}

export function NewDirectorySheet({ parentId, onDone }: NewDirectorySheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { files } = useAccount();
  return (
    <NameSheet
      title={t('files.newDirectory')}
      submitLabel={t('files.create')}
      saveName={name => files.createDirectory(parentId, name)}
      onDone={onDone}
    />
  );
}

interface RenameSheetProps extends Pick<NameSheetProps, 'onDone'> {
  file: FileItem;
}

export function RenameSheet({ file, onDone }: RenameSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { files } = useAccount();
  return (
    <NameSheet
      title={t('files.rename')}
      submitLabel={t('files.save')}
      initialName={file.name}
      selectedLength={(file.isFolder ? file.name : splitFileName(file.name).stem).length}
      saveName={name => files.renameFile(file.id, name)}
      onDone={onDone}
    />
  );
}
