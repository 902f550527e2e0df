import { availableParallelism } from 'node:os';
import { z } from 'zod';

const count = z.coerce.number().int().min(1);

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      'must be an address such as postgresql://user:password@host/database',
  }),
  APP_SECRET: z
    .string('must be set. `openssl rand -base64 32` makes one')
    .min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an address such as smtps://user:password@host',
  }),
  MAIL_FROM: z
    .string('must be set')
    .includes('@', 'must hold an e-mail address'),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be the address at which people reach this server',
    })
    .overwrite(url => url.replace(/\/$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUST_PROXY: z.string().optional(),
  DATABASE_REQUEST_ROLE: z.string().max(63).optional(),
  PROCESSES: count.default(Math.min(availableParallelism(), 8)),
  // The processes share these two between them.
  DATABASE_POOL_SIZE: count.default(24),
  MAX_WAITING_REQUESTS: count.default(2000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(lines.join('\n'));
  }
  return result.data;
}
