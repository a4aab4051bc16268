import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useCorruptedFiles } from './useCorruptedFiles';

/** Renders nothing unless one of the user's own files is corrupted. */
export function CorruptedFilesBanner(): React.ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCorruptedFiles().data?.length ?? 0;
  return (
    count > 0 && (
      <NoticeBanner
        tone="warning"
        icon="file-alert-outline"
        title={t('corruptedFiles.banner', { count })}
        action={{
          label: t('corruptedFiles.show'),
          onPress: () => navigation.navigate('CorruptedFiles'),
        }}
      />
    )
  );
}
