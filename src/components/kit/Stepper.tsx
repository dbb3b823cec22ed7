import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type StepperProps = {
  accessibilityLabel: string;
  /** Selectable values in ascending order. `value` need not be one of them. */
  steps: readonly number[];
  value: number;
  valueText: string;
  onChange: (value: number) => void;
  testID?: string;
};

export function Stepper({
  accessibilityLabel: name,
  steps,
  value,
  valueText,
  onChange,
  testID,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const previousValue = steps.findLast((step) => step < value) ?? value;
  const nextValue = steps.find((step) => step > value) ?? value;
  const [hasBeenPressed, setHasBeenPressed] = useState(false);
  useAnnouncement(hasBeenPressed ? valueText : undefined);

  function selectValue(selectedValue: number): void {
    setHasBeenPressed(true);
    onChange(selectedValue);
  }

  return (
    <Row gap="xs" testID={testID}>
      <IconButton
        icon={Minus}
        accessibilityLabel={t('common.decrease', { name })}
        isDisabled={previousValue === value}
        onPress={() => selectValue(previousValue)}
      />
      <Text variant="subheading" align="center" aria-live="polite" style={{ minWidth: 44 }}>
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        accessibilityLabel={t('common.increase', { name })}
        isDisabled={nextValue === value}
        onPress={() => selectValue(nextValue)}
      />
    </Row>
  );
}
