import { tmpdir } from 'node:os';
import path from 'node:path';
import { findLanguage, LANGUAGES } from '@tolka/contract';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** Browsers send an origin without a trailing slash or a default port. */
const originSchema = httpUrlSchema.transform(url => new URL(url).origin);

const commaSeparatedSchema = z
  .string()
  .transform(value => value.split(',').map(item => item.trim()));

const languageCodeSchema = z.string().transform((tag, context) => {
  const language = findLanguage(tag);
  if (language) return language.code;
  context.addIssue(`"${tag}" is not a language of the catalogue`);
  return z.NEVER;
});

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
    TRUST_PROXY: commaSeparatedSchema
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
      .default([]),
    CORS_ORIGINS: commaSeparatedSchema.pipe(z.array(originSchema)).default([]),
    MODELS_DIRECTORY: z.string().default('models'),
    BERGAMOT_WORKERS: z.coerce.number().int().positive().default(2),
    LLM_BASE_URL: httpUrlSchema.endsWith('/v1').optional(),
    LLM_MODEL: z.string().optional(),
    LLM_API_KEY: z.string().optional(),
    LLM_LANGUAGES: commaSeparatedSchema
      .pipe(z.array(languageCodeSchema))
      .default(LANGUAGES.map(language => language.code)),
    STT_URL: httpUrlSchema.optional(),
  })
  .transform(variables => ({
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGINS,
    modelsDirectory: path.resolve(variables.MODELS_DIRECTORY),
    bergamotWorkerCount: variables.BERGAMOT_WORKERS,
    llm: variables.LLM_BASE_URL
      ? {
          baseUrl: variables.LLM_BASE_URL,
          model: variables.LLM_MODEL,
          apiKey: variables.LLM_API_KEY,
          languages: variables.LLM_LANGUAGES,
        }
      : undefined,
    sttUrl: variables.STT_URL,
  }));

export type ServerConfig = z.infer<typeof environmentSchema>;

export const VARIABLE_NAMES = Object.keys(environmentSchema.in.shape);

/** Validates the environment. A variable with an empty value counts as unset. */
export function readConfig(
  environment: NodeJS.ProcessEnv = process.env,
): ServerConfig {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const parsed = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!parsed.success) {
    throw new Error(`Invalid configuration\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}

/** The environment for a child process: the server's secrets are left out. */
export function createChildEnvironment(
  variables: Record<string, string> = {},
): Record<string, string> {
  return {
    PATH: process.env.PATH ?? '',
    TMPDIR: tmpdir(),
    LC_ALL: 'C.UTF-8',
    // ONNX Runtime otherwise stores a device ID and reports usage to Microsoft.
    ORT_DISABLE_TELEMETRY: '1',
    // espeak-ng otherwise creates directories in its search for a sound server.
    PULSE_SERVER: 'unix:/dev/null',
    ...variables,
  };
}
