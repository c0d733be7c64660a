/** Far above the segments or chunks in any real image. It bounds the time that a bad one can take. */
export const MAX_IMAGE_PARTS = 50_000;
