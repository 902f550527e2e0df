import { availableParallelism } from 'node:os';
import { z } from 'zod';

const count = z.coerce.number().int().min(1);

const MAX_DEFAULT_PROCESSES = 8;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function isLoopback(url: string): boolean {
  return LOOPBACK.test(new URL(url).hostname);
}

// A random secret has many different characters, and repeats no long run of them.
function looksRandom(secret: string): boolean {
  return new Set(secret).size >= 8 && !/(.{8}).*\1/.test(secret);
}

const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function listsNetworks(list: string): boolean {
  return list.split(',').every(item => network.safeParse(item.trim()).success);
}

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      'must be an address such as postgresql://user:password@host/database',
  }),
  APP_SECRET: z
    .string('must be set. `openssl rand -base64 32` makes one')
    .min(32, { error: 'must have at least 32 characters', abort: true })
    .refine(
      looksRandom,
      'is too repetitive. `openssl rand -base64 32` makes a good one',
    ),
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
      abort: true,
    })
    .refine(
      url => /^https:/i.test(url) || isLoopback(url),
      'must start with https://, unless it is on localhost',
    )
    .overwrite(url => url.replace(/\/$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUST_PROXY: z
    .string()
    .refine(
      listsNetworks,
      'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  DATABASE_REQUEST_ROLE: z.string().max(63).optional(),
  PROCESSES: count.optional(),
  // The processes share these two between them.
  DATABASE_POOL_SIZE: count.default(24),
  MAX_WAITING_REQUESTS: count.default(2000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema> & { PROCESSES: number };

/** A database on the same machine needs most of its cores, and a busy process wastes less than an idle one. */
export function defaultProcesses(cores: number, databaseUrl: string): number {
  const spare = isLoopback(databaseUrl)
    ? Math.max(2, Math.floor(cores / 2))
    : cores;
  return Math.min(cores, spare, MAX_DEFAULT_PROCESSES);
}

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
  const { DATABASE_URL, PROCESSES } = result.data;
  return {
    ...result.data,
    PROCESSES:
      PROCESSES ?? defaultProcesses(availableParallelism(), DATABASE_URL),
  };
}
