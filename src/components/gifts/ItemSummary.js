import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import ItemChips from '../ItemChips';
import ItemPhoto from '../ItemPhoto';
import ItemPrice from '../ItemPrice';

const PHOTO_SIZE = 64;

/** `children` go on the right. */
const ItemSummary = ({ item, children }) => (
  <View style={styles.row}>
    <ItemPhoto item={item} size={PHOTO_SIZE} />
    <View style={styles.texts}>
      <AppText variant="bodyMedium" numberOfLines={2}>
        {item.name}
      </AppText>
      <ItemPrice item={item} />
      <ItemChips item={{ ...item, isMustHave: false, acceptsSecondHand: false }} />
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});

export default ItemSummary;
