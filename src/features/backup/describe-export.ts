import { formatBytes, formatCount } from '@/domain/format';
import type { ExportResult } from '@/services/backup/export-layout';

export function describeExport({ itemCount, sizeBytes, omittedIconCount }: ExportResult): string {
  const summary = `Exported ${formatCount(itemCount, 'item')} (${formatBytes(sizeBytes)})`;
  return omittedIconCount === 0 ? summary : `${summary}. ${formatCount(omittedIconCount, 'website icon')} did not fit.`;
}
