import { chronologically, type Report, type ReportChoices } from '@midfoot/shared';
import { useDrafts } from '@/features/media/draft-queue';
import { useRecords } from '@/sync';
import { reportDrafts } from './report-drafts';

/** A saved report, or one that is only on this device so far and has no `pdfPath`. */
export type HeldReport = ReportChoices & Partial<Report> & { id: string; problem?: string };

/** Newest first. */
export function useReports(): HeldReport[] {
  const saved = useRecords('report');
  const unsaved = useDrafts(reportDrafts).filter(({ id }) => !saved.some((one) => one.id === id));
  return [
    ...unsaved.map(({ id, details, problem }) => ({ id, ...details, problem })),
    ...[...saved].sort((a, b) => chronologically(b.createdAt, a.createdAt)),
  ];
}
