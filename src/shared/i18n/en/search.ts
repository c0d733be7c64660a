export const search = {
  field: 'Search notices',
  online: 'Searching the whole board',
  offline: "You're offline. Searching opened notices.",
  tooLong: 'That is too long to search for',
  intro: {
    title: 'Find a notice',
    message: 'Search titles, details and the names of attached files.',
  },
  nothing: {
    title: 'Nothing matches “{{query}}”',
    online: 'Check the spelling, or try fewer words. Notices go after 7 days.',
    offline: 'Try fewer words, or search the whole board when you are back online.',
  },
} as const;
