import { attackImpactSchema, MAX_NOTE_LENGTH } from '@gallwise/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FormTextField, Icon, Row, Text, Touchable } from '@/components/kit';
import type { AttackFormControl } from '../attackForm';
import { CheckboxGroup } from './CheckboxGroup';
import { ErrorScrollTarget } from './ErrorScrollTarget';

const MIN_LENGTH_FOR_COUNTER = 0.8 * MAX_NOTE_LENGTH;

/** The note, and the extras, which stay folded until they are opened or hold a value. */
export function NoteFields({ control }: { control: AttackFormControl }): ReactNode {
  const { t } = useTranslation();
  const { length } = useWatch({ control, name: 'note' });
  const medicine = useController({ control, name: 'medicine' });
  const impacts = useController({ control, name: 'impacts' });
  const [isToggledOpen, setIsToggledOpen] = useState(medicine.field.value !== '' || impacts.field.value.length > 0);
  const isExpanded = isToggledOpen || medicine.fieldState.invalid;
  return (
    <>
      <ErrorScrollTarget fieldNames={['note', 'medicine']}>
        <FormTextField
          control={control}
          name="note"
          label={t('attack.form.note')}
          placeholder={t('attack.form.notePlaceholder')}
          hint={
            length >= MIN_LENGTH_FOR_COUNTER
              ? t('attack.form.noteLength', { length, maxLength: MAX_NOTE_LENGTH })
              : undefined
          }
          multiline
          testID="attack-note"
        />
      </ErrorScrollTarget>
      <Column gap="lg">
        <Touchable role="button" aria-expanded={isExpanded} onPress={() => setIsToggledOpen(!isExpanded)}>
          <Row>
            <Column gap="xxs" fill>
              <Text variant="subheading">{t('attack.form.extras')}</Text>
              <Text variant="small" color="muted">
                {t('attack.form.extrasHint')}
              </Text>
            </Column>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={24} color="muted" />
          </Row>
        </Touchable>
        {isExpanded && (
          <>
            <FormTextField
              control={control}
              name="medicine"
              label={t('attack.form.medicine')}
              placeholder={t('attack.form.medicinePlaceholder')}
            />
            <Column gap="xs">
              <Text variant="label">{t('attack.form.impacts')}</Text>
              <CheckboxGroup
                accessibilityLabel={t('attack.form.impacts')}
                options={attackImpactSchema.options}
                getLabel={(impact) => t(`attack.impacts.${impact}`)}
                values={impacts.field.value}
                onChange={impacts.field.onChange}
              />
            </Column>
          </>
        )}
      </Column>
    </>
  );
}
