export const summary = {
  period: '{{department}} · last {{days}} days · updated {{age}}',
  notices: 'Notices',
  reactions: 'Reactions',
  perWeek: 'Notices per week',
  week_one: 'Week of {{day}}: {{count}} notice',
  week_other: 'Week of {{day}}: {{count}} notices',
  mostViewed: 'Most viewed',
  place_one: '{{place}}. {{title}}, {{count}} view',
  place_other: '{{place}}. {{title}}, {{count}} views',
  expired: 'Expired notice · {{day}}',
  otherSpace: 'Notice for another space · {{day}}',
  offline: "You're offline. These figures may be out of date.",
  empty: {
    title: 'Not enough activity yet',
    message: 'Figures appear here within an hour of the first notice.',
  },
} as const;
