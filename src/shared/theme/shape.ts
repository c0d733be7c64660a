import { colors } from './colors';

export const radius = {
  header: 32,
  sheet: 24,
  dialog: 20,
  card: 16,
  control: 14,
  inset: 12,
  round: 999,
} as const;

export const spacing = { tight: 4, small: 8, gap: 12, page: 16, wide: 24 } as const;

export const sizes = { touch: 44, control: 52, fab: 56 } as const;

export const shadows = {
  card: '0 4px 14px rgba(21, 32, 43, 0.06)',
  raised: '0 6px 16px rgba(21, 32, 43, 0.2)',
  bar: '0 -4px 14px rgba(21, 32, 43, 0.07)',
} as const;

/** The white surface of the tab bar and of a footer. */
export const bottomBar = {
  borderTopLeftRadius: radius.sheet,
  borderTopRightRadius: radius.sheet,
  backgroundColor: colors.card,
  boxShadow: shadows.bar,
} as const;
