export const MB = 1_048_576;

/** Longest allowed texts, in Unicode code points after trimming. */
export const MAX_LENGTH = {
  displayName: 60,
  departmentName: 80,
  title: 120,
  body: 5000,
  comment: 1000,
  email: 254,
  phone: 30,
  memberNumber: 40,
  fileName: 255,
  search: 200,
} as const;

export const NOTICE_LIFETIME_DAYS = 7;
export const SUMMARY_DAYS = 30;
export const PAGE_SIZE = 50;
export const SIGN_IN_CODE_LENGTH = 6;
export const REPORTS_TO_HIDE = 3;
export const MAX_SCAN_PAGES = 30;
export const MAX_CACHED_FILE_BYTES = 25 * MB;
