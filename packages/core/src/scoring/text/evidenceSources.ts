export type EvidenceSource = { shortName: string; citation: string; url?: string };

export const EVIDENCE_SOURCES = {
  gallbladderEmptying: { shortName: 'Hepatology, 1992', citation: 'Hepatology 1992;15:795' },
} satisfies Record<string, EvidenceSource>;

export type EvidenceSourceId = keyof typeof EVIDENCE_SOURCES;
