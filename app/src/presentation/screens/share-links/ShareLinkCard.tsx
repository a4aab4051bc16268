import type { ShareLink } from '@homestow/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { FileThumbnail } from '../../components/FileThumbnail';
import { IconTile } from '../../components/IconTile';
import { SurfaceCard } from '../../components/SurfaceCard';
import { ThemedText } from '../../components/ThemedText';
import { RADII, SPACE } from '../../constants/theme';
import { formatDate } from '../../i18n/format';
import { useLinkActions } from './useLinkActions';

const THUMBNAIL_SIZE = 56;

function describeContent(t: TFunction, { items: [firstFile], itemCount }: ShareLink): string {
  if (!firstFile) {
    return t('shareLinks.filesDeleted');
  }
  const { name } = firstFile;
  return itemCount === 1 ? name : t('shareLinks.nameAndMore', { name, count: itemCount - 1 });
}

export function ShareLinkCard({ link }: { link: ShareLink }): React.JSX.Element {
  const { t } = useTranslation();
  const actions = useLinkActions(link);
  const [firstFile] = link.items;
  const isActive = firstFile !== undefined && !link.revoked;
  const details = [
    t('common.itemCount', { count: link.itemCount }),
    formatDate(link.createdAt),
    t('shareLinks.viewCount', { count: link.viewCount }),
  ];

  return (
    <SurfaceCard style={styles.card}>
      <View accessible style={styles.summary}>
        {isActive ? (
          <FileThumbnail file={firstFile} style={styles.thumbnail} />
        ) : (
          <IconTile icon="link-variant-off" tone="danger" size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.text}>
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {describeContent(t, link)}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </ThemedText>
          {link.revoked && (
            <ThemedText variant="label" color="danger">
              {t('shareLinks.revoked')}
            </ThemedText>
          )}
          {isActive && link.includeLocation && (
            <ThemedText variant="label" color="warning">
              {t('shareLinks.withLocation')}
            </ThemedText>
          )}
        </View>
      </View>
      {isActive && <ActionBar actions={actions} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    padding: 0,
    overflow: 'hidden',
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.sm,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACE.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.md },
  text: { flex: 1 },
});
