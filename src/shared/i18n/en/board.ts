export const board = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  offline: "You're offline. Opened notices still work.",
  empty: {
    title: 'No notices in the last 7 days',
    student: 'New notices appear here as soon as staff post them.',
    staff: 'A notice stays up for 7 days, then goes by itself.',
    action: 'Post your first notice',
  },
  nothingSaved: {
    title: 'No notices on this phone',
    message: "The board will load once you're back online.",
  },
} as const;
