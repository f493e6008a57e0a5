/** Ends a command with a plain line for the operator, rather than a stack trace. */
export function exitWith(error: unknown, context = ''): never {
  // Node's error for a refused connection to several addresses has a code, but no message.
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`${context}${message || code}`);
  process.exit(1);
}
