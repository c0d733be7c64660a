export const queue = {
  noticeGone: 'Notice no longer exists',
  commentGone: 'Comment no longer exists',
  replaced: 'Replaced by a later change',
  noAnswer: 'The server did not answer',
  gaveUp: "Something couldn't be sent. It is kept in Pending sync.",
  full: 'Too much is waiting to send. Reconnect, or discard something in Pending sync.',
  willBeLost_one: "{{count}} action hasn't been sent yet, and will be lost.",
  willBeLost_other: "{{count}} actions haven't been sent yet, and will be lost.",
  leftBehind_one: '{{count}} unsent action for your former department was discarded.',
  leftBehind_other: '{{count}} unsent actions for your former department were discarded.',
  discard: {
    post: {
      title: 'Discard this notice?',
      untried: "It hasn't been posted, and what you wrote will be lost.",
      tried: 'It may already be on the board. If it is, it will be deleted.',
    },
    change: {
      title: 'Discard this change?',
      untried: "It hasn't been sent, so things stay as they were.",
      tried: "It won't be sent again. If it has already reached the server, it stays in effect.",
    },
    tooLate: 'Too late to discard: it has just been sent.',
  },
} as const;
