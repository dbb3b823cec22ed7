import type { ReactNode } from 'react';
import { Chip, Row, Section } from '@/components/kit';

type OptionChipsProps<Value extends string> = {
  title: string;
  hint: string;
  labels: Record<Value, string>;
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
};

export function OptionChips<Value extends string>({
  title,
  hint,
  labels,
  value,
  onChange,
}: OptionChipsProps<Value>): ReactNode {
  return (
    <Section title={title} hint={hint}>
      <Row role="radiogroup" aria-label={title} gap="sm" wrap>
        {(Object.keys(labels) as Value[]).map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Section>
  );
}
