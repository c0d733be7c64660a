/** About 3000 × 2250: a page that fills three quarters of the frame still prints at full size. */
export const WORKING_PHOTO = { maxPixels: 7_000_000, quality: 0.92 };
