import type { Space } from '@pinweek/contract';
import { create } from 'zustand';

/** The space whose board staff are looking at. */
export const useBoardSpace = create<{ space: Space }>(() => ({ space: 'ug' }));

export function showSpace(space: Space): void {
  useBoardSpace.setState({ space });
}

/** Turns the board to one of these spaces, unless it is on one already. */
export function showOneOf(spaces: Space[]): void {
  const [first] = spaces;
  if (first && !spaces.includes(useBoardSpace.getState().space)) showSpace(first);
}
