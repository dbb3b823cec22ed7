import { parseBarcode } from '@gallwise/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormTextField, Sheet } from '@/components/kit';
import { i18n } from '@/locales/i18n';

const entrySchema = z.object({
  code: z.string().transform((code, context) => {
    const result = parseBarcode(code);
    if (result.status === 'valid') return result.barcode;
    context.addIssue(i18n.t(`scan.barcode.entry.errors.${result.status}`));
    return z.NEVER;
  }),
});

type BarcodeEntrySheetProps = { onSubmit: (barcode: string) => void; onClose: () => void };

export function BarcodeEntrySheet({ onSubmit, onClose }: BarcodeEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(entrySchema), defaultValues: { code: '' } });
  const submitForm = handleSubmit(({ code }) => onSubmit(code));
  return (
    <Sheet
      title={t('scan.barcode.typeNumber')}
      onClose={onClose}
      testID="barcode-entry-sheet"
      actions={<Button label={t('scan.barcode.entry.submit')} onPress={submitForm} testID="barcode-submit" />}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('scan.barcode.entry.label')}
        hint={t('scan.barcode.entry.hint')}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        onSubmitEditing={() => void submitForm()}
        testID="barcode-input"
      />
    </Sheet>
  );
}
