export const settings = {
  signOut: 'Sign out',
} as const;
