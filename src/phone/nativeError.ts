/** Expo's modules tell their failures apart by a code, made from the native exception's name. */
export function hasCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
