import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import AppButton from '../components/AppButton';
import AppDialog from '../components/AppDialog';
import { colors, spacing } from '../constants/theme';
import { useStableCallback } from '../hooks/useStableCallback';

/** @typedef {{ title: string, value: Date, onSelect: (date: Date) => void, onDismiss: () => void }} PickerProps */

// Android shows its own dialog, which goes back to `value` whenever a handler changes identity.
const AndroidDatePicker = ({ value, onSelect, onDismiss }) => {
  const handleValueChange = useStableCallback((_event, date) => onSelect(date));
  const handleDismiss = useStableCallback(onDismiss);
  return (
    <DateTimePicker mode="date" value={value} onValueChange={handleValueChange} onDismiss={handleDismiss} />
  );
};

/** The iOS calendar sets its own width, which exceeds a dialog's on most phones. */
const ScaledToFit = ({ children }) => {
  const [frameWidth, setFrameWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const scale = frameWidth > 0 && contentWidth > frameWidth ? frameWidth / contentWidth : 1;
  return (
    <View onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)} style={styles.frame}>
      <View
        onLayout={(event) => setContentWidth(event.nativeEvent.layout.width)}
        style={{ transform: [{ scale }] }}
      >
        {children}
      </View>
    </View>
  );
};

const IosDatePicker = ({ title, value, onSelect, onDismiss }) => {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <AppDialog title={title} onDismiss={onDismiss}>
      <ScaledToFit>
        <DateTimePicker
          mode="date"
          display="inline"
          themeVariant="light"
          accentColor={colors.primary}
          locale={i18n.language}
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </ScaledToFit>
      <AppButton label={t('done')} onPress={() => onSelect(selectedDate)} />
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  // In a row, the content keeps its own width and overflows equally on both sides.
  frame: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.lg },
});

/** `Picker` is open while it is mounted, and takes PickerProps. */
export const datePicker = { Picker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker };
