import type { ImportPreview } from '@/services/api/generated';

export type PreviewStatus = 'question' | 'blocked' | 'invalidRows' | 'noChanges' | 'ready';

/** Returns the first thing that stands between the preview and a commit. */
export function getPreviewStatus(preview: ImportPreview, skipsInvalidRows: boolean): PreviewStatus {
  const { questions, blockers, summary } = preview;
  if (questions.some(({ answer }) => answer === undefined)) return 'question';
  if (blockers.length > 0) return 'blocked';
  if (summary.invalidRowCount > 0 && !skipsInvalidRows) return 'invalidRows';
  return summary.createdCount + summary.updatedCount === 0 ? 'noChanges' : 'ready';
}
