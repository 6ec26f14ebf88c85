import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { announceOnIos } from '../utils/announcements';
import AppIconButton from './AppIconButton';
import AppText from './AppText';

const QuantityStepper = ({ label, value, min, max, onChange }) => {
  const { t } = useTranslation();

  const handleChange = (nextValue) => {
    onChange(nextValue);
    announceOnIos(String(nextValue));
  };

  return (
    <View style={styles.row}>
      <AppText variant="heading" style={styles.label}>
        {label}
      </AppText>
      <AppIconButton
        icon="minus"
        color="primary"
        background="primaryTint"
        label={t('quantity.decrease')}
        isDisabled={value <= min}
        onPress={() => handleChange(value - 1)}
      />
      <AppText variant="heading" align="center" accessibilityLiveRegion="polite" style={styles.value}>
        {value}
      </AppText>
      <AppIconButton
        icon="plus"
        color="primary"
        background="primaryTint"
        label={t('quantity.increase')}
        isDisabled={value >= max}
        onPress={() => handleChange(value + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  value: { minWidth: 28 },
});

export default QuantityStepper;
