import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon } from 'react-native-paper';
import { LIMITS } from '../../api/generated/limits';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Notice from '../Notice';
import SpringPressable from '../SpringPressable';

/** The bottom of an expanded category's card. */
const AddEntryRow = ({ category, isLimitReached, onAdd }) => {
  const { t } = useTranslation('checklist');
  return (
    <View style={styles.slice}>
      <Divider bold />
      {isLimitReached ? (
        <Notice message={t('add.limit', { max: LIMITS.maxChecklistEntries })} style={styles.notice} />
      ) : (
        <SpringPressable
          aria-label={t('add.actionLabel', { category: t(`common:categories.${category}`) })}
          onPress={() => onAdd(category)}
          style={styles.button}
        >
          <Icon source="plus" size={24} color={colors.primary} />
          <AppText variant="bodyStrong" color="primary" style={styles.label}>
            {t('add.action')}
          </AppText>
        </SpringPressable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  slice: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  notice: { marginVertical: spacing.lg },
  button: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});

export default memo(AddEntryRow);
