import type { FileItem } from '@homestow/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { getLargeThumbnailPath } from '../../../domain/image-paths';
import { formatLocalDate } from '../../../domain/local-time';
import { DeviceImage } from '../../components/DeviceImage';
import { FileThumbnail } from '../../components/FileThumbnail';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACE } from '../../constants/theme';
import { useOpenViewer } from '../../hooks/useOpenViewer';
import { useColors } from '../../hooks/useTheme';
import { useAccount } from '../../providers/AccountProvider';

const CARD_SIZE = { width: 132, height: 184 };

function MemoryCard({ cover, today }: { cover: FileItem; today: string }): React.JSX.Element {
  const { t } = useTranslation();
  const { photos } = useAccount();
  const openViewer = useOpenViewer();
  const { media } = useColors();
  const date = cover.takenAtLocal?.slice(0, 10) ?? today;
  const year = date.slice(0, 4);
  const title = t('photos.yearsAgo', { count: Number(today.slice(0, 4)) - Number(year) });
  return (
    <Touchable
      aria-label={title}
      onPress={() => openViewer(cover, photos.createDaySource(date, cover))}
      style={styles.card}
    >
      <FileThumbnail file={cover} style={StyleSheet.absoluteFill} />
      {cover.thumbnailUrl !== null && <DeviceImage path={getLargeThumbnailPath(cover)} />}
      <Svg {...CARD_SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="memory-scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.5} stopColor={media} stopOpacity={0} />
            <Stop offset={0.8} stopColor={media} stopOpacity={0.6} />
          </LinearGradient>
        </Defs>
        <Rect {...CARD_SIZE} fill="url(#memory-scrim)" />
      </Svg>
      <View style={styles.cardText}>
        <ThemedText variant="bodyStrong" color="onMedia" maxFontSizeMultiplier={1.3}>
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="onMedia" maxFontSizeMultiplier={1.3}>
          {year}
        </ThemedText>
      </View>
    </Touchable>
  );
}

interface MemoriesStripProps {
  onHeightChange(height: number): void;
}

/** One card for each earlier year with photos on today's date. Without any, it has no height. */
export function MemoriesStrip({ onHeightChange }: MemoriesStripProps): React.JSX.Element {
  const { t } = useTranslation();
  const { photos } = useAccount();
  // The date is not in the key, so that one persisted entry serves every day.
  const { data: memories } = useQuery({
    queryKey: ['files', 'memories'],
    queryFn: async () => {
      const date = formatLocalDate(Date.now());
      return { date, covers: await photos.listMemoryCovers(date) };
    },
  });
  const today = formatLocalDate(Date.now());
  const covers = memories?.date === today ? memories.covers : [];

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onHeightChange(layout.height)}
    >
      {covers.length > 0 && (
        <>
          <ThemedText role="heading" variant="title" style={styles.title}>
            {t('photos.memories')}
          </ThemedText>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.cards}
          >
            {covers.map(cover => (
              <MemoryCard key={cover.id} cover={cover} today={today} />
            ))}
          </ScrollView>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
  cards: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  card: { ...CARD_SIZE, justifyContent: 'flex-end', borderRadius: RADII.lg, overflow: 'hidden' },
  cardText: { padding: 12 },
});
