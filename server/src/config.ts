import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });
const endpointUrlSchema = z.url({ protocol: /^https?$/ }).optional();

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address, a CIDR subnet, loopback, linklocal or uniquelocal',
);

const aiConfigSchema = z.object({
  AI_CHAT_URL: endpointUrlSchema,
  AI_CHAT_MODEL: z.string().optional(),
  AI_CHAT_API_KEY: z.string().optional(),
  AI_TRANSCRIPTION_URL: endpointUrlSchema,
  AI_TRANSCRIPTION_MODEL: z.string().optional(),
  AI_TRANSCRIPTION_API_KEY: z.string().optional(),
  // The app waits 120 seconds for a response.
  AI_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(110).default(60),
  AI_DAILY_LIMIT: z.coerce.number().int().min(1).default(500),
});
export type AiConfig = z.output<typeof aiConfigSchema>;

const configSchema = aiConfigSchema.extend({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  JWT_SECRET: z.string().min(32),
  PUBLIC_URL: httpsUrlSchema.transform((url) => url.replace(/\/$/, '')),
  ANDROID_APP_URL: httpsUrlSchema.optional(),
  IOS_APP_URL: httpsUrlSchema.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  MEDIA_DIRECTORY: z.string().min(1),
  HOST: z.string().min(1).optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: z
    .string()
    .default('loopback')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxySchema)),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): z.output<typeof configSchema> {
  return parseEnvironment(configSchema, environment);
}

export function parseAiConfig(environment: NodeJS.ProcessEnv): AiConfig {
  return parseEnvironment(aiConfigSchema, environment);
}
