import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import AppButton from '../components/AppButton';
import AppDialog from '../components/AppDialog';
import { colors } from '../constants/theme';

/** @typedef {{ title: string, value: Date, onSelect: (date: Date) => void, onDismiss: () => void }} PickerProps */

// Android shows its own dialog.
const AndroidDatePicker = ({ value, onSelect, onDismiss }) => (
  <DateTimePicker
    mode="date"
    value={value}
    onValueChange={(_event, date) => onSelect(date)}
    onDismiss={onDismiss}
  />
);

const IosDatePicker = ({ title, value, onSelect, onDismiss }) => {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <AppDialog title={title} onDismiss={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={colors.primary}
        locale={i18n.language}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <AppButton label={t('done')} onPress={() => onSelect(selectedDate)} />
    </AppDialog>
  );
};

/** `Picker` is open while it is mounted, and takes PickerProps. */
export const datePicker = { Picker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker };
