import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii, shadow, spacing } from '../../constants/theme';
import AppText from '../AppText';
import ItemPhoto from '../ItemPhoto';
import ProgressBar from '../ProgressBar';
import SpringPressable from '../SpringPressable';

export const CATEGORY_ROW_HEIGHT = 68;

/** A whole card while collapsed. Expanded, it is the top of a card that continues in the following rows. */
const CategoryRow = ({ category, doneCount, totalCount, isExpanded, onToggle }) => {
  const { t } = useTranslation('checklist');
  const name = t(`common:categories.${category}`);
  const label = `${name}, ${t('progress', { count: doneCount, total: totalCount })}`;
  const isComplete = totalCount > 0 && doneCount === totalCount;

  return (
    <View style={[styles.card, isExpanded ? styles.expanded : styles.collapsed]}>
      <SpringPressable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => onToggle(category)}
        style={styles.button}
      >
        <ItemPhoto item={{ category }} size={44} />
        <View aria-hidden style={styles.summary}>
          <View style={styles.texts}>
            <AppText variant="heading" style={styles.name}>
              {name}
            </AppText>
            <AppText
              variant={isComplete ? 'label' : 'caption'}
              color={isComplete ? 'success' : 'secondaryText'}
            >
              {t('categoryProgress', { doneCount, totalCount })}
            </AppText>
          </View>
          <ProgressBar value={doneCount} max={totalCount} label={label} />
        </View>
        <Icon source={isExpanded ? 'chevron-up' : 'chevron-down'} size={24} color={colors.secondaryText} />
      </SpringPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface },
  collapsed: { marginBottom: spacing.md, borderRadius: radii.card, ...shadow },
  expanded: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  button: {
    minHeight: CATEGORY_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  summary: { flex: 1, gap: spacing.xs + 2 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
});

export default memo(CategoryRow);
