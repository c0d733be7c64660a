/** With its dot, or empty. Players go by it, so every copy of a file keeps it. */
export function extensionOf(name: string): string {
  return /\.[a-z\d]{2,4}$/i.exec(name)?.[0] ?? '';
}
