import { formatCount } from '../cli/printing';
import { MAX_PLACES, type Problem } from './problemCounter';

export function totalOf(problems: Problem<unknown>[]): number {
  return problems.reduce((total, { count }) => total + count, 0);
}

export function problemLines(
  title: string,
  problems: Problem<number | string>[],
  shown = MAX_PLACES,
): string[] {
  const lines = problems.map(({ cause, count, places }) => {
    const noun = typeof places[0] === 'string' ? '' : count === 1 ? 'line ' : 'lines ';
    const where = `${noun}${places.slice(0, shown).join(', ')}${count > shown ? ', …' : ''}`;
    return `  ${formatCount(count)} × ${cause} (${where})`;
  });
  return lines.length > 0 ? [`${title}:`, ...lines] : [];
}

export function listLines(title: string, items: string[]): string[] {
  return items.length > 0 ? [`${title}: ${items.join(', ')}`] : [];
}

export function unusedColumnLines(headings: string[]): string[] {
  return listLines('Columns not used', headings);
}
