import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { getWallClockDate, setWallClock } from '@gallwise/core';
import { formatDate, formatTime } from '@/locales/formatters';
import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePickerProps';
import { useTheme } from '@/theme';
import { Button, Row } from './kit';

/** The pickers run in UTC on the wall-clock fields of `value`, so a record shows the local time it was logged in. */
export function NativeDateTimePicker({
  label,
  value,
  onChange,
  mode = 'datetime',
  testID,
}: DateTimePickerProps): ReactNode {
  const { colorScheme, tones } = useTheme();
  const pickerProps = {
    value: getWallClockDate(value),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, wallClockDate: Date) => onChange(setWallClock(value, wallClockDate)),
  };

  if (Platform.OS === 'ios') {
    return (
      <Row>
        <DateTimePicker
          {...pickerProps}
          mode={mode}
          display="compact"
          themeVariant={colorScheme}
          accentColor={tones.primary.solid}
          accessibilityLabel={label}
          testID={testID}
        />
      </Row>
    );
  }

  const parts = [
    { mode: 'date', icon: Calendar, text: formatDate(value) },
    { mode: 'time', icon: Clock, text: formatTime(value) },
  ] as const;
  return (
    <Row gap="sm" wrap testID={testID}>
      {parts.slice(0, mode === 'date' ? 1 : 2).map((part) => (
        <Button
          key={part.mode}
          variant="secondary"
          fill
          icon={part.icon}
          label={part.text}
          accessibilityLabel={`${label}, ${part.text}`}
          onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: part.mode })}
        />
      ))}
    </Row>
  );
}
