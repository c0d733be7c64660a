import type { ReactNode } from 'react';
import { create } from 'zustand';
import type { IconName, Tone } from '../shared/theme';

export interface MenuItem {
  icon: IconName;
  tone: Tone;
  label: string;
  hint?: string;
  disabled?: boolean;
  /** Runs after the menu has closed. If it rejects, the error is shown. */
  onPress(): unknown;
}

export interface MenuTarget {
  noticeId: string;
  commentId?: string;
}

export interface Menu {
  /** Shows what the menu acts on: usually a `MenuHead`. */
  head: ReactNode;
  items: MenuItem[];
  /** If this disappears, the menu closes and says why. */
  target?: MenuTarget;
}

export const useMenuStore = create<{ menu: Menu | null }>(() => ({ menu: null }));

export function openMenu(menu: Menu): void {
  useMenuStore.setState({ menu });
}

export function closeMenu(): void {
  useMenuStore.setState({ menu: null });
}
