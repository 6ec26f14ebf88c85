import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon } from 'react-native-paper';
import { colors, sizes, spacing } from '../../constants/theme';
import AppText from '../AppText';
import OverflowMenu from '../OverflowMenu';
import SpringPressable from '../SpringPressable';
import StatusChip from '../StatusChip';

/** Each handler receives `entry`, and must keep its identity between renders. */
const EntryRow = ({ entry, isOnList, onToggle, onAddToRegistry, onOpenItem, onRename, onDelete }) => {
  const { t } = useTranslation('checklist');
  const actions = [
    isOnList
      ? { label: t('entry.openItem'), icon: 'gift-outline', onPress: () => onOpenItem(entry) }
      : { label: t('entry.addToRegistry'), icon: 'gift-outline', onPress: () => onAddToRegistry(entry) },
    { label: t('entry.rename'), icon: 'pencil-outline', onPress: () => onRename(entry) },
    {
      label: t('common:delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onDelete(entry),
    },
  ];

  return (
    <View style={styles.slice}>
      <Divider bold style={styles.divider} />
      <View style={styles.row}>
        <SpringPressable
          role="checkbox"
          aria-checked={entry.done}
          aria-label={isOnList ? `${entry.label}, ${t('entry.onList')}` : entry.label}
          onPress={() => onToggle(entry)}
          style={styles.checkbox}
        >
          <Icon
            source={entry.done ? 'check-circle' : 'circle-outline'}
            size={24}
            color={entry.done ? colors.success : colors.outline}
          />
          <View style={styles.texts}>
            <AppText color={entry.done ? 'secondaryText' : 'text'} style={styles.label}>
              {entry.label}
            </AppText>
            {isOnList && <StatusChip label={t('entry.onList')} />}
          </View>
        </SpringPressable>
        <OverflowMenu
          actions={actions}
          label={t('entry.actions', { label: entry.label })}
          color="secondaryText"
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  slice: { backgroundColor: colors.surface },
  divider: { marginHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs / 2 },
  checkbox: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  label: { maxWidth: '100%' },
});

export default memo(EntryRow);
