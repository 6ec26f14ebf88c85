import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, spacing } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { useFormatters } from '../hooks/useFormatters';
import { toCalendarDate } from '../utils/dates';
import AppIconButton from './AppIconButton';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import { inputOutlineStyle } from './InputBox';
import SpringPressable from './SpringPressable';

/** A form field whose value is a calendar date ("2027-03-15") or null, chosen with the phone's picker. */
const DateField = ({ control, name, validate, label, hint, isClearable = true }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { Picker } = useServices().datePicker;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });
  // Null while the picker is closed.
  const [pickerDate, setPickerDate] = useState(null);
  const text = value ? formatDate(value) : t('date.choose');

  const handleOpen = () => {
    Keyboard.dismiss();
    setPickerDate(value ? parseISO(value) : new Date());
  };
  const handleSelect = (date) => {
    setPickerDate(null);
    onChange(toCalendarDate(date));
  };

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <View style={inputOutlineStyle}>
        <SpringPressable aria-label={`${label}, ${text}`} onPress={handleOpen} style={styles.button}>
          <Icon source="calendar-blank-outline" size={20} color={colors.secondaryText} />
          <AppText color={value ? 'text' : 'secondaryText'} style={styles.text}>
            {text}
          </AppText>
        </SpringPressable>
        {value && isClearable && (
          <AppIconButton
            icon="close"
            color="secondaryText"
            label={t('date.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {pickerDate && (
        <Picker
          title={label}
          value={pickerDate}
          onSelect={handleSelect}
          onDismiss={() => setPickerDate(null)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  text: { flex: 1, fontSize: 16 },
});

export default DateField;
