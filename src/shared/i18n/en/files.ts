export const files = {
  missing: 'The attachment is no longer on this phone. Attach it again.',
  overProxyLimit: 'The server is set up to refuse a file this large. Attach a smaller one.',
  interrupted: "The download didn't finish. Check your connection and free storage, and try again.",
  replaced: 'This file is no longer attached to the notice.',
} as const;
