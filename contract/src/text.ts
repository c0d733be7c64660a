import { z } from 'zod';

const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Control characters and broken surrogate pairs come with pasted text, and PostgreSQL refuses some. */
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
const ONLY_INVISIBLE = /^[\s\p{Cf}]*$/u;

function tidyParagraphs(text: string): string {
  const printable = text.replace(LINE_BREAKS, '\n').replace(UNPRINTABLE, '');
  return ONLY_INVISIBLE.test(printable) ? '' : printable.trim();
}

export function tidyLine(text: string): string {
  return tidyParagraphs(text).replace(/[\n\t]+/g, ' ');
}

/** The length that limits apply to, so that a form's counter and the server agree. */
export function textLength(text: string): number {
  return [...tidyParagraphs(text)].length;
}

interface TextRule {
  /** How a message names the field: "The title". */
  label: string;
  min: number;
  max: number;
}

function boundedText(tidy: (text: string) => string, { label, min, max }: TextRule) {
  const tooShort =
    min > 1 ? `${label} needs at least ${min} characters.` : `${label} can't be empty.`;
  return z
    .string(min > 0 ? tooShort : `${label} must be text.`)
    .overwrite(tidy)
    .refine((text) => textLength(text) >= min, tooShort)
    .refine((text) => textLength(text) <= max, `${label} can have at most ${max} characters.`);
}

export const lineOfText = (rule: TextRule) => boundedText(tidyLine, rule);
export const paragraphsOfText = (rule: TextRule) => boundedText(tidyParagraphs, rule);
