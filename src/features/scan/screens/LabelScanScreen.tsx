import { isInStoreBarcode, type FatBasis, type LabelReading, type Product } from '@gallwise/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatGramsField } from '@/components/assessment/gramsField';
import { Button, Notice, Screen, ScreenHeader, Text } from '@/components/kit';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { RouteParams, ScreenProps } from '@/navigation/routes';
import { LabelCaptureStep } from '../components/LabelCaptureStep';
import { LabelFields, type FatOrigin } from '../components/LabelFields';
import { useDeviceProducts } from '../hooks/useDeviceProducts';
import { useSubmitLabel, type SubmitFailure } from '../hooks/useSubmitLabel';
import { applyLabelReading, labelFormSchema, type LabelFormValues, type LabelPart } from '../labelForm';

/** Labels in these regions state fat per serving only. */
const PER_SERVING_REGIONS = ['US', 'CA'];

type LabelParams = RouteParams['LabelScan'];

function getRegionalFatBasis(): FatBasis {
  return PER_SERVING_REGIONS.includes(getLocales()[0]?.regionCode ?? '') ? 'perServing' : 'per100g';
}

function getDefaultValues({ name }: LabelParams, product: Product | null): LabelFormValues {
  return {
    name: name ?? '',
    ingredientsText: product?.ingredientsText ?? '',
    fatBasis: product?.fatPer100g === undefined ? getRegionalFatBasis() : 'per100g',
    fatGrams: formatGramsField(product?.fatPer100g),
    servingGrams: formatGramsField(product?.servingGrams),
  };
}

function getCause({ barcode, name }: LabelParams): 'inStore' | 'incomplete' | 'unknown' {
  if (isInStoreBarcode(barcode)) return 'inStore';
  return name ? 'incomplete' : 'unknown';
}

function SubmitFailureNotice({ failure }: { failure: SubmitFailure }): ReactNode {
  const { t } = useTranslation();
  const content =
    failure === 'offline'
      ? { title: t('scan.needsInternet'), message: t('scan.label.form.offline') }
      : { message: failure === 'storage' ? t('common.saveFailed') : t(`common.apiErrors.${failure}`) };
  return <Notice kind="error" {...content} testID="scan-failure" />;
}

function LabelSteps({ params, knownProduct }: { params: LabelParams; knownProduct: Product | null }): ReactNode {
  const { t } = useTranslation();
  const [photographedPart, setPhotographedPart] = useState<LabelPart | null>('ingredients');
  const [hasSeenForm, setHasSeenForm] = useState(false);
  const [fatOrigin, setFatOrigin] = useState<FatOrigin>(
    knownProduct?.fatPer100g === undefined ? 'fatMissing' : 'fatOnFile',
  );
  const { control, formState, getFieldState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: getDefaultValues(params, knownProduct),
  });
  const { submitLabel, failure } = useSubmitLabel(params, useLeaveGuard(formState.isDirty));
  useAndroidBack(hasSeenForm && photographedPart !== null, () => setPhotographedPart(null));

  function showForm(): void {
    setPhotographedPart(null);
    setHasSeenForm(true);
  }

  function applyReading(reading: LabelReading, part: LabelPart): void {
    // The figures of a product that did not match must not vouch for the photographed ingredients.
    const isFatOutdated = fatOrigin === 'fatOnFile' && part === 'ingredients' && !getFieldState('fatGrams').isDirty;
    const values = {
      ...getValues(),
      ...(isFatOutdated && { fatBasis: getRegionalFatBasis(), fatGrams: '', servingGrams: '' }),
    };
    reset(applyLabelReading(values, reading, part), { keepDefaultValues: true });
    if (reading.fat || isFatOutdated) setFatOrigin(reading.fat ? 'fatRead' : 'fatMissing');
    showForm();
  }

  if (photographedPart) {
    return (
      <LabelCaptureStep
        part={photographedPart}
        explanation={params.requestId && !hasSeenForm ? t(`scan.label.causes.${getCause(params)}`) : undefined}
        skipLabel={t(hasSeenForm ? 'scan.label.backToForm' : 'scan.label.typeInstead')}
        onSkip={showForm}
        onReading={(reading) => applyReading(reading, photographedPart)}
      />
    );
  }
  return (
    <Screen
      testID="label-confirm-screen"
      header={<ScreenHeader title={t('scan.label.confirmTitle')} />}
      banner={failure && <SubmitFailureNotice failure={failure} />}
      actions={
        <Button label={t('scan.label.form.submit')} onPress={handleSubmit(submitLabel)} testID="confirm-label" />
      }
    >
      <Text color="muted">{t('scan.label.form.check')}</Text>
      <LabelFields control={control} fatOrigin={fatOrigin} onPhotograph={setPhotographedPart} />
    </Screen>
  );
}

export function LabelScanScreen({ route: { params } }: ScreenProps<'LabelScan'>): ReactNode {
  const { t } = useTranslation();
  const { cache, findOwnProduct } = useDeviceProducts();
  const { barcode, requestId } = params;
  // A correction starts from the product that it corrects. Undefined while that is being read.
  const [knownProduct, setKnownProduct] = useState<Product | null | undefined>(requestId ? null : undefined);

  useEffect(() => {
    if (requestId) return;
    void findOwnProduct(barcode).then(async (product) =>
      setKnownProduct(product ?? (await cache.readProduct(barcode))),
    );
  }, [barcode, cache, findOwnProduct, requestId]);

  if (knownProduct !== undefined) return <LabelSteps params={params} knownProduct={knownProduct} />;
  return (
    <Screen testID="label-scan-screen" header={<ScreenHeader title={t('scan.label.title')} />}>
      {null}
    </Screen>
  );
}
