export const settings = {
  version: 'Pinweek {{version}}',
  noDepartment: 'No department yet',
  sections: { preferences: 'Preferences', department: 'Department', account: 'Account' },
  profile: {
    title: 'Profile',
    edit: 'Edit profile',
    name: 'Name',
    phone: 'Phone (optional)',
    number: { staff: 'Staff number (optional)', student: 'Student number (optional)' },
    privacy: "Only you and your department's staff see your email, phone and number.",
    email: 'Email',
    accountId: 'Account id',
    copyId: 'Copy account id',
    idCopied: 'Account id copied',
    saved: 'Profile saved',
  },
  push: {
    label: 'Push notifications',
    hint: 'When a new notice goes up',
    refused: 'This phone does not let Pinweek show notifications.',
    allow: 'Allow',
  },
  saved: {
    label: 'Saved on this phone',
    none: 'Notices that you open work offline',
    totals_one: '{{count}} notice · {{size}}',
    totals_other: '{{count}} notices · {{size}}',
    title: 'Clear saved notices?',
    message:
      "You'll need a connection to open them again. Drafts, waiting actions and files that you downloaded stay.",
  },
  department: {
    membersHint: 'Contact, move or remove students',
    staffHint: 'Your colleagues',
    ownersStaffHint: 'Invite colleagues, transfer ownership',
    codesHint: 'Share, print or regenerate',
    join: 'Join with a code',
    joinHint: 'Move to another space or department',
  },
  leave: {
    label: 'Leave department',
    title: 'Leave {{department}}?',
    student: "Its notices go from this phone. You'll need a code to come back.",
    staff:
      "Its notices go from this phone, and yours stay on its board. You'll need an invitation to come back.",
    action: 'Leave',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Saved notices go from this phone, and its notifications stop.',
    waiting_one: '{{count}} action has not been sent. It will wait until you sign in here again.',
    waiting_other:
      '{{count}} actions have not been sent. They will wait until you sign in here again.',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      "Your profile, reactions and views are erased. What you wrote stays until it expires, under the name “Deleted user”. This can't be undone.",
    done: 'Your account was deleted.',
  },
  owner: {
    title: 'You own {{department}}',
    message: 'First make a colleague the owner, or delete the department.',
    transfer: 'Choose a new owner',
  },
} as const;
