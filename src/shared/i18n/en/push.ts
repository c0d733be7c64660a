export const push = {
  from: '{{author}} · {{department}}',
  prompt: {
    title: 'Hear about new notices',
    message:
      'Notices last 7 days. Pinweek can tell you when {{department}} posts one, and sends nothing else.',
    allow: 'Turn on notifications',
  },
} as const;
