import { capitalizeFirstLetter, COMMON_TRIGGER_NAMES } from '@gallwise/core';
import type { ReactNode } from 'react';
import { Chip, Row } from '@/components/kit';
import { includesTriggerName, selectNewTriggerNames } from '@/components/profile/triggerNames';

type TriggerChipsProps = { selectedNames: string[]; onChange: (selectedNames: string[]) => void };

export function TriggerChips({ selectedNames, onChange }: TriggerChipsProps): ReactNode {
  return (
    <Row gap="sm" wrap>
      {[...COMMON_TRIGGER_NAMES, ...selectNewTriggerNames(selectedNames, COMMON_TRIGGER_NAMES)].map((name) => {
        const isSelected = includesTriggerName(selectedNames, name);
        return (
          <Chip
            key={name}
            label={capitalizeFirstLetter(name)}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? selectNewTriggerNames(selectedNames, [name]) : [...selectedNames, name])
            }
          />
        );
      })}
    </Row>
  );
}
