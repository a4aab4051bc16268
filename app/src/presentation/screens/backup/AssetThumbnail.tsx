import { Image, StyleSheet, View } from 'react-native';
import type { PhotoAsset } from '../../../domain/adapters/photo-library';
import { FILE_ICONS } from '../../components/FileThumbnail';
import { IconTile } from '../../components/IconTile';
import { RADII } from '../../constants/theme';
import { useServices } from '../../providers/AppContext';

export const ASSET_THUMBNAIL_SIZE = 52;

/** The phone's own image of an asset, over an icon that remains if the image cannot be read. */
export function AssetThumbnail({ asset }: { asset: PhotoAsset }): React.JSX.Element {
  const uri = useServices().adapters.photoLibrary.getImageUri(asset.localAssetId);
  return (
    <View aria-hidden>
      <IconTile {...FILE_ICONS[asset.isVideo ? 'video' : 'photo']} size={ASSET_THUMBNAIL_SIZE} />
      <Image source={{ uri }} resizeMethod="resize" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, borderRadius: RADII.md },
});
