import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { DEFAULT_STORE_PORT } from './storeLayout';

const LOOPBACK_HOSTS = ['127.0.0.1', '::1', 'localhost'];

export type ServerConfig = {
  port: number;
  host: string;
  /** The base of the catalogue's addresses. Defaults to the origin of each request. */
  publicUrl?: string;
  tls?: { cert: string; key: string };
};

export const publicUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'PUBLIC_URL must be an absolute HTTP or HTTPS address',
});

const environmentSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(DEFAULT_STORE_PORT),
    HOST: z.string().min(1).default(LOOPBACK_HOSTS[0]),
    PUBLIC_URL: publicUrlSchema.optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
  })
  .refine(({ TLS_CERT, TLS_KEY }) => Boolean(TLS_CERT) === Boolean(TLS_KEY), {
    error: 'Set both TLS_CERT and TLS_KEY, or neither',
  })
  .refine(({ HOST, TLS_CERT }) => Boolean(TLS_CERT) || LOOPBACK_HOSTS.includes(HOST), {
    error: `Without TLS_CERT and TLS_KEY, HOST must be one of ${LOOPBACK_HOSTS.join(', ')}`,
  });

export function readServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }

  const { PORT, HOST, PUBLIC_URL, TLS_CERT, TLS_KEY } = result.data;
  const config: ServerConfig = { port: PORT, host: HOST, publicUrl: PUBLIC_URL };
  if (TLS_CERT && TLS_KEY) {
    config.tls = { cert: readFileSync(TLS_CERT, 'utf8'), key: readFileSync(TLS_KEY, 'utf8') };
  }
  return config;
}
