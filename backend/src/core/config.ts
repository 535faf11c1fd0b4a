import { join, resolve } from 'node:path'
import envPaths from 'env-paths'
import { z } from 'zod'

export const IN_MEMORY = ':memory:'

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4300),
  HOST: z.string().default('localhost'),
  DATA_DIR: z.string().default(envPaths('deal-workspace', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|:memory:$)/, `Give a postgres:// address, or ${IN_MEMORY}.`)
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'Give an http:// or https:// address.', abort: true })
    .transform((address) => new URL(address))
    .refine((url) => url.href === `${url.origin}/`, 'Give an address with no path.')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Give an smtp:// or smtps:// address.' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'Give an email address.').optional(),
  TRUST_PROXY: z.string().default('loopback'),
  RATE_LIMIT_FACTOR: z.coerce.number().int().min(1).default(1),
})

export type DatabaseAddress = { postgresUrl: string } | { sqlitePath: string }

export interface Config {
  port: number
  host: string
  dataDir: string
  database: DatabaseAddress
  publicUrl: string | undefined
  smtpUrl: string | undefined
  mailFrom: string
  trustedProxies: string
  rateLimitFactor: number
}

function databaseAddress(url: string | undefined, dataDir: string): DatabaseAddress {
  if (url === undefined) return { sqlitePath: join(dataDir, 'server.sqlite') }
  return url === IN_MEMORY ? { sqlitePath: url } : { postgresUrl: url }
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const given = Object.entries(environment).filter(([, value]) => value !== '')
  const parsed = environmentSchema.safeParse(Object.fromEntries(given))
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error))
  const settings = parsed.data
  const dataDir = resolve(settings.DATA_DIR)
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir,
    database: databaseAddress(settings.DATABASE_URL, dataDir),
    publicUrl: settings.PUBLIC_URL?.origin,
    smtpUrl: settings.SMTP_URL,
    mailFrom:
      settings.MAIL_FROM ??
      `Deal Workspace <no-reply@${settings.PUBLIC_URL?.hostname ?? 'localhost'}>`,
    trustedProxies: settings.TRUST_PROXY,
    rateLimitFactor: settings.RATE_LIMIT_FACTOR,
  }
}
