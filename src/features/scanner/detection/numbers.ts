/** From `start` up to, but not including, `end`. */
export function range(start: number, end: number, step = 1): number[] {
  const numbers: number[] = [];
  for (let number = start; number < end; number += step) numbers.push(number);
  return numbers;
}

export function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);
}

export function percentile(values: number[], percent: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length * percent) / 100)] ?? 0;
}

export function median(values: number[]): number {
  return percentile(values, 50);
}

/** The share of the items that pass, from 0 to 1. */
export function shareOf<T>(items: T[], passes: (item: T) => boolean): number {
  return items.filter(passes).length / Math.max(items.length, 1);
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(Math.max(value, low), high);
}
