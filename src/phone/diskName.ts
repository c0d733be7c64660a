import { tidyLine } from '@pinweek/contract';

const MAX_NAME_BYTES = 255;
const EXTENSION = /\.\w{1,8}$/;

const byteLength = (text: string) => new TextEncoder().encode(text).length;

/**
 * A file's real name, changed only where a disk cannot hold it or would hide it.
 * Later copies are numbered: `Timetable (2).pdf`.
 */
export function diskName(name: string, copyNumber = 1): string {
  const oneSegment = tidyLine(name).replace(/[/\\]/g, '-');
  const visible = /^[^.]/.test(oneSegment) ? oneSegment : `_${oneSegment}`;
  const extension = EXTENSION.exec(visible)?.[0] ?? '';
  const ending = copyNumber > 1 ? ` (${copyNumber})${extension}` : extension;

  const stem = [...visible.replace(EXTENSION, '')];
  while (byteLength(stem.join('') + ending) > MAX_NAME_BYTES) stem.pop();
  return stem.join('') + ending;
}
