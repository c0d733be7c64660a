export const comments = {
  title: 'Comments',
  of: "{{name}}'s comment",
  hidden: 'Hidden',
  hiddenNote: 'Only you and staff can see this.',
  reported: 'Reported',
  earlier: 'Show earlier comments',
  none: 'No comments yet.',
  notSaved: 'Comments will load once you reconnect.',
  field: 'Add a comment',
  send: 'Send comment',
  off: 'Comments are off',
  offForStudents: 'Comments are off for students. Staff can still reply.',
} as const;
