import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { radii, spacing } from '../../constants/theme';
import { playTickHaptic } from '../../utils/haptics';
import AppText from '../AppText';
import Card from '../Card';
import ItemChips from '../ItemChips';
import ItemPhoto from '../ItemPhoto';
import ItemPrice from '../ItemPrice';
import OverflowMenu from '../OverflowMenu';
import SpringPressable from '../SpringPressable';

export const DRAG_DELAY_MS = 300;
const PHOTO_SIZE = 76;

/**
 * A long press drags the row. Its handle and its accessibility actions offer the same moves without dragging.
 * `firstId` is the registry's first item; `previousId` and `nextId` are the visible neighbours, if any.
 */
const ItemRow = ({ item, firstId, previousId, nextId, onOpen, onMove }) => {
  const { t } = useTranslation('registries');
  const startDrag = useReorderableDrag();
  const moves = [
    { name: 'top', icon: 'arrow-collapse-up', targetId: firstId },
    { name: 'up', icon: 'arrow-up', targetId: previousId },
    { name: 'down', icon: 'arrow-down', targetId: nextId },
  ]
    .filter(({ targetId }) => targetId && targetId !== item.id)
    .map(({ name, icon, targetId }) => ({
      name,
      icon,
      label: t(`move.${name}`),
      onPress: () => onMove(item.id, targetId, t(`move.done.${name}`)),
    }));

  const handleLongPress = () => {
    playTickHaptic();
    startDrag();
  };
  const handleAccessibilityAction = ({ nativeEvent }) =>
    moves.find(({ name }) => name === nativeEvent.actionName)?.onPress();

  return (
    <Card style={styles.card}>
      <SpringPressable
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={handleLongPress}
        onPress={() => onOpen(item.id)}
        style={styles.content}
      >
        <ItemPhoto item={item} size={PHOTO_SIZE} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {item.name}
          </AppText>
          <ItemPrice item={item} />
          <ItemChips item={item} />
        </View>
      </SpringPressable>
      {moves.length > 0 && (
        <OverflowMenu
          icon="drag-vertical"
          color="secondaryText"
          label={t('move.label', { name: item.name })}
          actions={moves}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={handleLongPress}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    marginBottom: spacing.md,
    borderRadius: radii.row,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: spacing.xs / 2 },
});

export default memo(ItemRow);
