import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Row, Screen, ScreenHeader } from '@/components/kit';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useQuota } from '@/hooks/usePlan';
import { useDiary } from '@/stores/hooks';
import { RETRY_LATER_FAILURES, usePhotoScan, type ScanPhoto } from '../hooks/usePhotoScan';
import { AiConsentSheet } from './AiConsentSheet';
import { PhotoFailureNotice } from './PhotoFailureNotice';
import { PhotoFrame, ScanContent } from './ScanFrame';

const STAGE_FRACTIONS = { uploading: 1 / 3, analyzing: 2 / 3 };

/** A whole screen that shows a meal photo before, during and after its scan. */
export function PhotoReviewStep({ photo, onRetake }: { photo: ScanPhoto; onRetake: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storedUri = usePhotoUri(photo.photoKey);
  const hasConsent = useDiary((state) => state.profile?.aiConsentAt !== undefined);
  const { isExhausted } = useQuota('photoScans');
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const { state, startScan, cancelScan, discardOnUnmount } = usePhotoScan(photo);
  // An upgrade or a new day ends a quota failure.
  const failure = state.step === 'failed' && (state.failure !== 'quotaExceeded' || isExhausted) ? state.failure : null;
  const isKept = failure ? RETRY_LATER_FAILURES.includes(failure) : photo.photoKey !== undefined;

  function leaveWithoutPhoto(leave: () => void): void {
    discardOnUnmount();
    leave();
  }

  function getCaption(): string | undefined {
    if (state.step === 'scanning') return t(`scan.photo.stages.${state.stage}`);
    return failure ? undefined : t('scan.photo.reviewHint');
  }

  function getScanLabel(): string {
    if (failure === 'quotaExceeded') return t('scan.seePremium');
    return t(failure ? 'common.retry' : 'scan.photo.use');
  }

  const actions =
    state.step === 'scanning' ? (
      <>
        <ProgressBar
          accessibilityLabel={t(`scan.photo.stages.${state.stage}`)}
          fraction={STAGE_FRACTIONS[state.stage]}
        />
        <Button variant="ghost" isCompact label={t('common.cancel')} onPress={cancelScan} testID="cancel-scan" />
      </>
    ) : (
      <>
        <Row gap="sm" wrap>
          <Button
            fill
            variant={failure === 'empty' ? 'primary' : 'secondary'}
            label={t('scan.photo.retake')}
            onPress={() => leaveWithoutPhoto(onRetake)}
            testID="retake-photo"
          />
          {failure !== 'empty' && (
            <Button
              fill
              label={getScanLabel()}
              onPress={hasConsent ? startScan : () => setIsAskingConsent(true)}
              testID="use-photo"
            />
          )}
        </Row>
        {(failure || isKept) && (
          <Row gap="none" wrap>
            <Button
              fill
              variant="ghost"
              isCompact
              label={t('scan.photo.typeInstead')}
              onPress={() => navigation.dispatch(StackActions.replace('TypeMeal'))}
            />
            {isKept && (
              <Button
                fill
                variant="ghostDestructive"
                isCompact
                label={t('common.discard')}
                onPress={() => leaveWithoutPhoto(() => navigation.goBack())}
                testID="discard-photo"
              />
            )}
          </Row>
        )}
      </>
    );

  return (
    <Screen testID="photo-scan-screen" header={<ScreenHeader title={t('scan.photo.title')} />} actions={actions}>
      <ScanContent>
        {failure && <PhotoFailureNotice failure={failure} />}
        <PhotoFrame
          uri={photo.uri ?? storedUri}
          quotaKind="photoScans"
          caption={getCaption()}
          isBusy={state.step === 'scanning'}
        />
      </ScanContent>
      {isAskingConsent && (
        <AiConsentSheet
          onClose={() => setIsAskingConsent(false)}
          onConsent={() => {
            setIsAskingConsent(false);
            startScan();
          }}
        />
      )}
    </Screen>
  );
}
