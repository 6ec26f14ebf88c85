import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ILLUSTRATIONS } from '../constants/illustrations';
import { colors, radii } from '../constants/theme';

/**
 * A square frame with the item's photo, uncropped on white, or else its category's illustration.
 * `imageUrl` shows until the server has made its copy. Without `size` the frame fills the available width.
 *
 * @param {{ item: { category: string, photo?: object, imageUrl?: string }, size?: number, isLarge?: boolean }} props
 */
const ItemPhoto = ({ item, size = '100%', isLarge, style }) => {
  const [failedUris, setFailedUris] = useState([]);
  // Offline, the card-sized copy may be in the cache when the larger one is not.
  const uri = [isLarge && item.photo?.detailUrl, item.photo?.cardUrl, item.imageUrl].find(
    (candidate) => candidate && !failedUris.includes(candidate),
  );

  return (
    <View aria-hidden style={[styles.frame, { width: size }, style]}>
      <Image
        source={uri ? { uri } : CATEGORY_ILLUSTRATIONS[item.category]}
        alt=""
        contentFit="contain"
        cachePolicy="memory-disk"
        onError={() => uri && setFailedUris([...failedUris, uri])}
        style={styles.image}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.photo, backgroundColor: colors.surface },
  image: { flex: 1 },
});

export default ItemPhoto;
