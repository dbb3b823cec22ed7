export type DateTimePickerProps = {
  label: string;
  /** A timestamp with its UTC offset; the picker shows its wall-clock time. */
  value: string;
  onChange: (timestamp: string) => void;
  /** Defaults to `datetime`. */
  mode?: 'datetime' | 'date';
  testID?: string;
};
