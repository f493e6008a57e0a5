import * as z from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

export const databaseSettings = z.object({
  DATABASE_URL: address(
    /^postgres(ql)?$/,
    'postgres://user:password@localhost/molaro',
  ),
});

export const productionSettings = databaseSettings.extend({
  AUTH_SECRET: z.string('must be at least 32 random characters').min(32),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z
    .string('must be a sender such as Molaro <hello@example.com>')
    .regex(/\S@\S/),
  SMS_GATEWAY_URL: address(
    /^https?$/,
    'http://localhost:13013/cgi-bin/sendsms?username=…&password=…',
  ),
  PUBLIC_URL: address(/^https?$/, 'https://molaro.example.com'),
  SUPPORT_EMAIL: z.email('must be an email address'),
  PORT: z.coerce
    .number('must be a port from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .refine(
      list =>
        list
          .split(',')
          .every(entry => proxyAddress.safeParse(entry.trim()).success),
      'must list the proxies’ addresses, such as 127.0.0.1 or 10.0.0.0/8',
    )
    .optional(),
});

/** Throws with one line for each setting that is missing or bad. An empty one counts as missing. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const parsed = schema.safeParse(given);
  if (parsed.success) {
    return parsed.data;
  }
  const lines = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given
      ? `${name} ${message}`
      : `${name} is missing: it ${message}`;
  });
  throw new Error(lines.join('\n'));
}
