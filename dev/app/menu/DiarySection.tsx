import { useState, type ReactNode } from 'react';
import { Button, Notice, Row, Section } from '@/components/kit';
import { useDiary } from '@/stores/hooks';
import { createSampleDiary, TEN_YEAR_DAY_COUNT } from '../../sampleDiary/createSampleDiary';
import { SAMPLE_TRIGGER_NAME } from '../../sampleDiary/sampleMenu';
import type { DiaryState } from '@/stores/diaryState';

const DIARY_LENGTHS = [
  { label: '1 month', dayCount: 30 },
  { label: '1 year', dayCount: 365 },
  { label: '10 years', dayCount: TEN_YEAR_DAY_COUNT },
];

type LoadResult = { kind: 'success' | 'error'; message: string };

async function loadSampleDiary(insertRecords: DiaryState['insertRecords'], dayCount: number): Promise<LoadResult> {
  const { meals, attacks } = createSampleDiary({ dayCount, endTimeMs: Date.now() });
  try {
    await insertRecords('meals', meals);
    await insertRecords('attacks', attacks);
    return { kind: 'success', message: `Loaded ${meals.length} meals and ${attacks.length} attacks.` };
  } catch (error) {
    return { kind: 'error', message: String(error) };
  }
}

export function DiarySection(): ReactNode {
  const insertRecords = useDiary((state) => state.insertRecords);
  const [result, setResult] = useState<LoadResult | null>(null);
  return (
    <Section
      title="Sample diary"
      hint={`Adds meals and attacks to this account. Its trigger is ${SAMPLE_TRIGGER_NAME}.`}
    >
      <Row gap="sm" wrap>
        {DIARY_LENGTHS.map(({ label, dayCount }) => (
          <Button
            key={label}
            variant="secondary"
            isCompact
            fill
            label={label}
            onPress={() => loadSampleDiary(insertRecords, dayCount).then(setResult)}
            testID={`sample-diary-${dayCount}`}
          />
        ))}
      </Row>
      {result && <Notice {...result} />}
    </Section>
  );
}
