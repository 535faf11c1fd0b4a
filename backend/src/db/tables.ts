import type { Role, Teammate } from '@deal-workspace/shared'
import type { Kysely } from 'kysely'
import type { FeedTables } from './feedTables'

export interface AccountRow {
  id: string
  email: string
  name: string
  passwordHash: string | null
  provenAt: string | null
  createdAt: string
}

export interface TokenRow {
  hash: string
  accountId: string
  /** The same for a token and each that it is refreshed into. */
  signInId: string
  /** Until when this sign-in, which came from a magic link, may replace the password. */
  mayResetUntil: string | null
  expiresAt: string
}

export interface MagicLinkRow {
  hash: string
  email: string
  expiresAt: string
}

export interface MemberRow {
  workspaceId: string
  accountId: string
  role: Role
  status: Teammate['status']
  joinedAt: string
}

export interface InviteRow {
  id: string
  workspaceId: string
  email: string
  role: Role
  codeHash: string
  invitedBy: string
  expiresAt: string
}

interface AttemptRow {
  key: string
  count: number
  expiresAt: string
}

export interface Tables extends FeedTables {
  account: AccountRow
  token: TokenRow
  magicLink: MagicLinkRow
  member: MemberRow
  invite: InviteRow
  attempt: AttemptRow
}

/** The database or a transaction. Inside a transaction use only that: SQLite has one connection. */
export type Db = Kysely<Tables>
