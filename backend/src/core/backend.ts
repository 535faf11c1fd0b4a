import type { Db } from '../db'
import type { Config } from './config'
import type { Mailer } from './mailer'

export type Log = Pick<Console, 'log' | 'error'>

/** What routers hand to services. */
export interface Backend {
  config: Config
  db: Db
  mailer: Mailer
  /** Where users reach the server. It never comes from a request, whose sender could choose it. */
  publicUrl(): string
}
