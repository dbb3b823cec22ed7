import { useNavigation } from '@react-navigation/native';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, ListGroup, ListRow, Notice, Screen, TabHeader } from '@/components/kit';
import { DisclaimerFooter } from '@/components/meal';
import { useIsPremium } from '@/hooks/usePlan';
import { FatToleranceSection } from '../components/FatToleranceSection';
import { MethodSheet } from '../components/MethodSheet';
import { PatternsGate, RestoreNotice } from '../components/PatternsGate';
import { PeriodSections } from '../components/PeriodSections';
import { TriggerRanking } from '../components/TriggerRanking';
import { usePatterns } from '../hooks/usePatterns';

function PatternsContent(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { index, rows } = usePatterns();

  if (index.meals.length === 0 && index.attacks.length === 0) {
    return (
      <>
        <EmptyState
          icon={ChartBar}
          title={t('patterns.empty.title')}
          message={t('patterns.empty.message')}
          testID="patterns-empty"
        >
          <Button label={t('patterns.empty.action')} onPress={() => navigation.navigate('TypeMeal')} />
        </EmptyState>
        {rows.length > 0 && <TriggerRanking />}
      </>
    );
  }
  return (
    <>
      <TriggerRanking />
      {isPremium && <FatToleranceSection />}
      <PeriodSections />
      <ListGroup>
        <ListRow
          icon={FileText}
          title={t('patterns.report.title')}
          hint={t('patterns.report.entryHint')}
          onPress={() => navigation.navigate('Report')}
        />
      </ListGroup>
    </>
  );
}

export function PatternsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const headerButtons = (
    <>
      <IconButton icon={Info} accessibilityLabel={t('patterns.method.title')} onPress={() => setIsMethodOpen(true)} />
      <IconButton
        icon={FileText}
        accessibilityLabel={t('patterns.report.title')}
        onPress={() => navigation.navigate('Report')}
        testID="open-report"
      />
    </>
  );
  return (
    <Screen header={<TabHeader title={t('patterns.title')} trailing={headerButtons} />} testID="patterns-screen">
      <RestoreNotice />
      <PatternsGate>
        <PatternsContent />
        <Notice kind="info" title={t('patterns.guidance.title')} message={t('patterns.guidance.message')} />
        <DisclaimerFooter />
      </PatternsGate>
      {isMethodOpen && <MethodSheet onClose={() => setIsMethodOpen(false)} />}
    </Screen>
  );
}
