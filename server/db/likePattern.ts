/** A `like` pattern that finds this text anywhere, with `%` and `_` as plain characters. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
