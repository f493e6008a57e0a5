/** Stops waiting for a sender that hangs. */
export function withTimeout(
  sending: Promise<void>,
  milliseconds: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The sender timed out')),
      milliseconds,
    );
    sending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
