import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii, spacing } from '../../constants/theme';
import Card from '../Card';
import ItemSummary from './ItemSummary';

const ItemPickerRow = ({ item, onSelect }) => (
  <Card aria-label={item.name} onPress={() => onSelect(item.id)} style={styles.card}>
    <ItemSummary item={item}>
      <Icon source="chevron-right" size={22} color={colors.secondaryText} />
    </ItemSummary>
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.row },
});

export default memo(ItemPickerRow);
