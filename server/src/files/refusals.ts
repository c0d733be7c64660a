import { fileRefusals, type AttachmentKind } from '@pinweek/contract';
import { refuse } from '../http/refusal';

export const emptyFile = () => refuse('unsupported_file', fileRefusals.empty);
export const damagedFile = () => refuse('unsupported_file', fileRefusals.damaged);
export const unsupportedFile = () => refuse('unsupported_file', fileRefusals.unsupported);
export const fileTooLarge = (kind: AttachmentKind) =>
  refuse('too_large', fileRefusals.tooLarge(kind));
