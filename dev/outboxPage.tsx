import { palette } from '@molaro/client/palette';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { renderToStaticMarkup } from 'react-dom/server';
import type { buildDevServer } from './devServer';

type Outbox = Awaited<ReturnType<typeof buildDevServer>>['outbox'];

interface Letter {
  to: string;
  text: string;
}

/** A page of what the stand-ins caught, sign-in codes among it. `/outbox.json` has the same as data. */
export async function serveOutbox(outbox: Outbox, port: number): Promise<void> {
  const server = createServer((request, response) => {
    if (request.url === '/outbox.json') {
      response
        .setHeader('content-type', 'application/json')
        .end(JSON.stringify(outbox));
    } else {
      const page = renderToStaticMarkup(<OutboxPage {...outbox} />);
      response
        .setHeader('content-type', 'text/html; charset=utf-8')
        .end(`<!doctype html>${page}`);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
}

function OutboxPage({ emails, texts, pushes }: Outbox) {
  return (
    <html lang="en">
      <head>
        <title>Molaro outbox</title>
        <meta httpEquiv="refresh" content="5" />
        <style>{styles}</style>
      </head>
      <body>
        <Column
          title="Emails"
          letters={emails.map(({ to, subject, text }) => ({
            to,
            text: `${subject}\n\n${text}`,
          }))}
        />
        <Column
          title="SMS"
          letters={texts.map(({ phone, text }) => ({ to: phone, text }))}
        />
        <Column
          title="Pushes"
          letters={pushes.map(({ token, title, body }) => ({
            to: `Device ${token}`,
            text: `${title}\n${body}`,
          }))}
        />
      </body>
    </html>
  );
}

function Column({ title, letters }: { title: string; letters: Letter[] }) {
  return (
    <section>
      <h2>{title}</h2>
      {letters.length === 0 && <p>Nothing yet.</p>}
      {letters.toReversed().map(({ to, text }, index) => (
        <article key={index}>
          <strong>{to}</strong>
          <p>{text.trim()}</p>
        </article>
      ))}
    </section>
  );
}

const styles = `
  body { display: flex; gap: 24px; margin: 24px; font: 15px/1.5 sans-serif; color: ${palette.body}; background: ${palette.page} }
  section { flex: 1; min-width: 0 }
  h2 { color: ${palette.action} }
  article { margin-bottom: 12px; padding: 16px; border-radius: 12px; background: ${palette.card}; overflow-wrap: anywhere }
  p { margin: 4px 0 0; white-space: pre-wrap }
`;
