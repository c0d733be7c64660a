import type { AttachmentKind, Space } from '@pinweek/contract';
import type { Tone } from './colors';

export * from './colors';
export * from './icons';
export * from './shape';
export * from './typography';

export const spaceTones: Record<Space, Tone> = { ug: 'green', pg: 'blue', alumni: 'violet' };

export const kindTones: Record<AttachmentKind, Tone> = {
  pdf: 'red',
  image: 'blue',
  audio: 'amber',
  video: 'violet',
};
