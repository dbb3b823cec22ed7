import { createTimestamp, type PeriodSummary } from '@gallwise/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/kit';
import { runTaskInSlices } from '@/stores/analysisScheduler';
import { useDiary, useServices } from '@/stores/hooks';
import { createReportCsv } from '../report/reportCsv';
import { createReportHtml } from '../report/reportHtml';
import { usePatterns } from './usePatterns';

/** Returns a function that builds the report and opens the share sheet. Leaving the screen cancels the build. */
export function useReportSharing(): (format: 'pdf' | 'csv', summary: PeriodSummary) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const { documents } = useServices();
  const patterns = usePatterns();
  const diagnosisStatus = useDiary((state) => state.profile?.diagnosisStatus);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return async (format, summary) => {
    controllerRef.current?.abort();
    const { signal } = (controllerRef.current = new AbortController());
    const name = `gallwise-report-${summary.range.firstDay}-to-${summary.range.lastDay}.${format}`;
    try {
      if (format === 'csv') {
        const text = await runTaskInSlices(createReportCsv(summary), signal);
        if (text) await documents.shareFile({ name, mimeType: 'text/csv', text });
      } else {
        const content = { ...patterns, summary, diagnosisStatus, createdAt: createTimestamp(Date.now()) };
        const html = await runTaskInSlices(createReportHtml(content), signal);
        if (html) await documents.sharePdf({ name, html });
      }
    } catch {
      showToast({ message: t('patterns.report.shareFailed') });
    }
  };
}
