import { emailAddress } from '@scanner/domain';
import envPaths from 'env-paths';
import { z } from 'zod';

import { OperatorError } from './operatorError';

const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const port = z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65535);

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be 32 pairs such as 14:6D:E9:…');

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(8080),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: port.optional(),
    DATA_DIR: z.string().default(envPaths('product-scanner', { suffix: '' }).data),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, abort: true, error: 'must be an address such as https://scanner.example' })
      .refine((address) => new URL(address).pathname === '/', 'must have no path')
      .transform((address) => new URL(address).origin)
      .optional(),
    RECALL_FEED: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
    MAIL_FROM: z.string().optional(),
    /** Who may sign in to the Review screen. */
    OPERATOR_EMAILS: commaList.pipe(z.array(emailAddress)).default([]),
    /** The proxies whose X-Forwarded-For is believed. */
    TRUSTED_PROXIES: commaList
      .refine(
        (items) => items.every((item) => proxy.safeParse(item).success && !item.endsWith('/0')),
        'must list addresses, ranges such as 10.0.0.0/8, or "loopback"',
      )
      .default(['loopback']),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be the team id, a dot, then the bundle id')
      .optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_SHA256: commaList.pipe(z.array(fingerprint)).optional(),
  })
  .refine((settings) => !settings.ANDROID_PACKAGE === !settings.ANDROID_CERT_SHA256, {
    path: ['ANDROID_PACKAGE'],
    error: 'must be set together with ANDROID_CERT_SHA256',
  });

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'),
  );
}
