import { countLine } from '../cli/printing';
import type { ProductReport } from './importProducts';
import type { PhotoReport } from './photos/importPhotos';
import { listLines, problemLines, totalOf, unusedColumnLines } from './problemLines';
import type { Coverage } from './staging';

/** Nobody corrects an export line by line, so a few examples do. */
const EXPORT_LINES_SHOWN = 3;

export function photoLines({ stored, unchanged, skipped }: PhotoReport): string[] {
  return [
    countLine('Photos', { stored, unchanged, skipped: totalOf(skipped) }),
    ...problemLines('Skipped', skipped),
  ];
}

/** Never rounds a partial share to 0 % or 100 %. */
function percent(count: number, total: number): string {
  const rounded = Math.round((100 * count) / total);
  return `${count === 0 || count === total ? rounded : Math.min(99, Math.max(1, rounded))} %`;
}

function coverageLines({ products, ...counts }: Coverage): string[] {
  const shares = Object.entries(counts).map(([fact, count]) => `${fact} ${percent(count, products)}`);
  return products > 0 ? [`Of those loaded: ${shares.join(', ')}.`] : [];
}

export function reportLines(report: ProductReport): string[] {
  const { added, updated, unchanged, skipped, photos } = report;
  const shown = report.isExport ? EXPORT_LINES_SHOWN : undefined;
  return [
    countLine('Products', { added, updated, unchanged, skipped: totalOf(skipped) }),
    ...coverageLines(report.coverage),
    ...problemLines('Skipped', skipped, shown),
    ...problemLines('Cells left out', report.leftOut, shown),
    ...listLines('No column for', report.absentColumns),
    ...unusedColumnLines(report.unusedColumns),
    ...listLines('Sheets not read', report.unusedSheets),
    ...(photos ? photoLines(photos) : []),
  ];
}
