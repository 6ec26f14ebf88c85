import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '../constants/theme';
import AppButton from './AppButton';
import AppDialog from './AppDialog';
import AppText from './AppText';
import SpringPressable from './SpringPressable';

const ChoiceRow = ({ option: { label, thumbnail }, isSelected, onPress }) => (
  <SpringPressable
    role="radio"
    aria-label={label}
    aria-checked={isSelected}
    onPress={onPress}
    style={[styles.row, isSelected && styles.selectedRow]}
  >
    {thumbnail}
    <AppText variant="bodyMedium" color={isSelected ? 'primary' : 'text'} style={styles.label}>
      {label}
    </AppText>
    <Icon
      source={isSelected ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isSelected ? colors.primary : colors.outline}
    />
  </SpringPressable>
);

/**
 * One choice among a few `options`. A selection calls `onSelect(value)`, then `onClose`.
 *
 * @param {{ options: { value: string, label: string, thumbnail?: import('react').ReactNode }[] }} props
 */
const ChoiceDialog = ({ title, message, options, value, onSelect, onClose }) => {
  const { t } = useTranslation();
  const handleSelect = (option) => {
    onSelect(option.value);
    onClose();
  };

  return (
    <AppDialog title={title} message={message} onDismiss={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.group}>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => handleSelect(option)}
          />
        ))}
      </View>
      <AppButton variant="text" label={t('cancel')} onPress={onClose} />
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  group: { marginHorizontal: -spacing.md },
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
});

export default ChoiceDialog;
