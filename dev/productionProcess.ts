import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Runs the production entry, as `npm run serve` does, on a free port of loopback. */
export async function startProductionProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: {
      ...process.env,
      AUTH_SECRET: 'a secret for trying the production entry',
      MAIL_FROM: 'Molaro <hello@example.com>',
      PUBLIC_URL: 'https://molaro.example.com',
      SUPPORT_EMAIL: 'support@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
      ...settings,
    },
  });
  const exited = once(child, 'exit');
  const complaints = text(child.stderr);

  let url: string | undefined;
  for await (const line of createInterface({ input: child.stdout })) {
    url = line.match(/Server listening at (http:[^"]+)/)?.[1];
    if (url) {
      break;
    }
  }
  if (!url) {
    throw new Error(await complaints);
  }
  // A log that nobody reads would fill its pipe and stall the server.
  child.stdout.resume();

  return {
    url,
    child,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
