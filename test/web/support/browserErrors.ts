import type { BrowserContext, ConsoleMessage } from '@playwright/test';

const LOST_CONNECTION =
  /^Failed to load resource: net::|^WebSocket connection to .* failed/;
const REFUSAL = /^Failed to load resource: .* status of 4/;

/** Chromium logs every lost connection and refused API call, however well the app handles it. */
function isUnavoidable(message: ConsoleMessage) {
  const isApiCall = !message.location().url.includes('/app/');
  return (
    LOST_CONNECTION.test(message.text()) ||
    (isApiCall && REFUSAL.test(message.text()))
  );
}

/** Returns a list that fills with the console errors and uncaught errors of every tab. */
export async function collectBrowserErrors(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', uncaught => errors.push(String(uncaught.error())));
  context.on('console', message => {
    if (message.type() === 'error' && !isUnavoidable(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  // A blocked eval that its caller catches would otherwise pass unseen.
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ blockedURI, sourceFile }) =>
      console.error(
        `The security policy blocked ${blockedURI} in ${sourceFile}`,
      ),
    ),
  );
  return errors;
}
