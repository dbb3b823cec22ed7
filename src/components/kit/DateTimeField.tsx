import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePickerProps';
import { useServices } from '@/stores/hooks';
import { Column } from './Layout';
import { Text } from './Text';
import { FieldError } from './TextField';

/** The platform's date and time picker with a label. `onChange` fires only when the user picks a value. */
export function DateTimeField({ error, ...pickerProps }: DateTimePickerProps & { error?: string }): ReactNode {
  const { DateTimePicker } = useServices();
  return (
    <Column gap="xs">
      <Text variant="label">{pickerProps.label}</Text>
      <DateTimePicker {...pickerProps} />
      <FieldError message={error} />
    </Column>
  );
}
