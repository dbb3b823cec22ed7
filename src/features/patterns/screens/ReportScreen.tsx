import { getDayKey, summarizePeriod, type DayRange } from '@gallwise/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateTimeField,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScreenHeader,
  Section,
  SegmentedControl,
  Text,
} from '@/components/kit';
import { useIsPremium } from '@/hooks/usePlan';
import { useAnalysis } from '@/stores/hooks';
import { PatternsGate, RestoreNotice } from '../components/PatternsGate';
import { TotalsCard } from '../components/TotalsCard';
import { formatDayRange, formatTotals, getDayTimestamp } from '../formatters';
import { usePatterns } from '../hooks/usePatterns';
import { useRecentRange } from '../hooks/useRecentRange';
import { useReportSharing } from '../hooks/useReportSharing';
import { useTaskResult } from '../hooks/useTaskResult';

const RANGE_NAMES = ['month', 'quarter', 'all', 'custom'] as const;
const CONTENTS = [
  { name: 'summary', icon: FileText },
  { name: 'attacks', icon: ClipboardList },
  { name: 'csv', icon: Table },
] as const;

function ReportFrame({ actions, children }: { actions?: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('patterns.report.title')} />} actions={actions} testID="report-screen">
      {children}
    </Screen>
  );
}

function ReportForm(): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { index } = usePatterns();
  const isAnalysisStale = useAnalysis((state) => state.arePatternsStale);
  const shareReport = useReportSharing();
  const { rangeName, range: recentRange, selectRange } = useRecentRange(index, 'report');
  const [customRange, setCustomRange] = useState<DayRange>(recentRange);
  const range = rangeName === 'custom' ? customRange : recentRange;
  const rangeError =
    range.lastDay < range.firstDay ? 'reversed' : range.lastDay > recentRange.lastDay ? 'future' : null;
  const { result: summary, isCurrent } = useTaskResult(
    useCallback(() => summarizePeriod(index, range), [index, range]),
  );

  const buttonProps = { fill: true, isDisabled: !isCurrent || isAnalysisStale || rangeError !== null };
  const actions = (
    <Row align="stretch">
      <Button
        {...buttonProps}
        label={t('patterns.report.shareCsv')}
        variant="secondary"
        onPress={() => summary && shareReport('csv', summary)}
      />
      <Button
        {...buttonProps}
        label={t('patterns.report.sharePdf')}
        onPress={() => summary && shareReport('pdf', summary)}
      />
    </Row>
  );
  return (
    <ReportFrame actions={actions}>
      <RestoreNotice />
      <Section title={t('patterns.period.rangeLabel')} hint={formatDayRange(range)}>
        <SegmentedControl
          accessibilityLabel={t('patterns.period.rangeLabel')}
          options={RANGE_NAMES.map((value) => ({ value, label: t(`patterns.ranges.${value}`) }))}
          value={rangeName}
          onChange={selectRange}
        />
        {!isPremium && (
          <Text variant="small" color="muted">
            {t('patterns.report.freeHint')}
          </Text>
        )}
        {rangeName === 'custom' &&
          (['firstDay', 'lastDay'] as const).map((field) => (
            <DateTimeField
              key={field}
              mode="date"
              label={t(`patterns.report.${field}`)}
              value={getDayTimestamp(range[field])}
              onChange={(timestamp) => setCustomRange({ ...range, [field]: getDayKey(timestamp) })}
              error={field === 'lastDay' && rangeError ? t(`patterns.report.rangeErrors.${rangeError}`) : undefined}
            />
          ))}
        {summary && !rangeError && <TotalsCard totals={formatTotals(summary)} />}
      </Section>
      <Section title={t('patterns.report.contentsTitle')} hint={t('patterns.report.privacy')}>
        <ListGroup>
          {CONTENTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`patterns.report.contents.${name}.title`)}
              hint={t(`patterns.report.contents.${name}.hint`)}
            />
          ))}
        </ListGroup>
      </Section>
    </ReportFrame>
  );
}

export function ReportScreen(): ReactNode {
  const hasPatterns = useAnalysis((state) => state.patterns !== null);
  if (hasPatterns) return <ReportForm />;
  return (
    <ReportFrame>
      <PatternsGate>{null}</PatternsGate>
    </ReportFrame>
  );
}
