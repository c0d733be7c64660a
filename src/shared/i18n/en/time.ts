export const time = {
  justNow: 'Just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} h ago',
  yesterday: 'Yesterday',
  daysAgo: '{{count}} days ago',
  minutesLeft: '{{count}} min left',
  hoursLeft: '{{count}} h left',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
} as const;
