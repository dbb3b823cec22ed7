import { setWallClock } from '@gallwise/core';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePickerProps';
import { useTheme } from '@/theme';

export function BrowserDateTimePicker({ label, value, onChange, mode, testID }: DateTimePickerProps): ReactNode {
  const { colors, colorScheme, fontFamily, radius, size, spacing } = useTheme();
  const wallClock = value.slice(0, 'yyyy-MM-ddTHH:mm'.length);
  const visibleLength = mode === 'date' ? 'yyyy-MM-dd'.length : wallClock.length;

  function handleChange(text: string): void {
    const wallClockDate = new Date(`${text}${wallClock.slice(visibleLength)}:00Z`);
    if (text.length === visibleLength) onChange(setWallClock(value, wallClockDate));
  }

  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={label}
      data-testid={testID}
      value={wallClock.slice(0, visibleLength)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.control,
        padding: `0 ${spacing.lg}px`,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: radius.field,
        background: colors.surface,
        color: colors.text,
        colorScheme,
        font: `16px ${fontFamily.regular}`,
      }}
    />
  );
}
