/** Each colour is readable on white and on its own tint, and white is readable on it. */
export const tones = {
  green: { color: '#0B7A5B', tint: '#E3F4EE' },
  blue: { color: '#12688F', tint: '#E4F1F8' },
  violet: { color: '#5B3FB5', tint: '#EEEAFB' },
  amber: { color: '#9A4F0C', tint: '#FDF0E0' },
  red: { color: '#B42318', tint: '#FDECEA' },
  grey: { color: '#5B6472', tint: '#EEECE7' },
} as const;

export type Tone = keyof typeof tones;

export const colors = {
  text: '#15202B',
  muted: tones.grey.color,
  action: tones.green.color,
  actionOnDark: '#3DDC9F',
  actionGlass: 'rgba(61, 220, 159, 0.4)',
  link: tones.blue.color,
  danger: tones.red.color,
  white: '#FFFFFF',
  page: '#F4F2EE',
  card: '#FFFFFF',
  /** A quiet panel inside a card. */
  inset: '#F9F8F5',
  /** Behind the words that a search matched. */
  highlight: '#FBE2A7',
  line: '#E7E4DE',
  fieldLine: '#8E918F',
  dashedLine: '#BDBAB3',
  scrim: 'rgba(21, 32, 43, 0.55)',
  /** Behind white words that lie over a picture or a page. */
  tag: 'rgba(21, 32, 43, 0.82)',
  /** Behind the camera and the full-screen viewers. */
  night: '#10151B',
  /** Around a photo, above a `night` panel. */
  dusk: '#252B33',
  /** Buttons, outlines and tracks on the gradient or on `night`. */
  glass: 'rgba(255, 255, 255, 0.16)',
  glassLine: 'rgba(255, 255, 255, 0.45)',
  glassTrack: 'rgba(0, 0, 0, 0.2)',
} as const;

export const gradient = [tones.green.color, tones.blue.color] as const;
