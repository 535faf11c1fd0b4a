import { sql } from 'kysely'
import type { Db } from '../tables'

const statements = [
  `create table account (
    id text primary key,
    email text not null unique,
    name text not null,
    "passwordHash" text,
    "provenAt" text,
    "createdAt" text not null
  )`,
  `create table token (
    hash text primary key,
    "accountId" text not null references account (id),
    "signInId" text not null,
    "mayResetUntil" text,
    "expiresAt" text not null
  )`,
  `create index "tokenByAccount" on token ("accountId")`,
  `create table "magicLink" (
    hash text primary key,
    email text not null,
    "expiresAt" text not null
  )`,
  `create index "magicLinkByEmail" on "magicLink" (email)`,
  `create table member (
    "workspaceId" text not null,
    "accountId" text not null references account (id),
    role text not null check (role in ('owner', 'coordinator', 'agent', 'viewer')),
    status text not null check (status in ('active', 'removed')),
    "joinedAt" text not null,
    primary key ("workspaceId", "accountId")
  )`,
  `create index "memberByAccount" on member ("accountId")`,
  `create table invite (
    id text primary key,
    "workspaceId" text not null,
    email text not null,
    role text not null check (role in ('owner', 'coordinator', 'agent', 'viewer')),
    "codeHash" text not null unique,
    "invitedBy" text not null references account (id),
    "expiresAt" text not null,
    unique ("workspaceId", email)
  )`,
  `create index "inviteByEmail" on invite (email)`,
  `create table attempt (
    key text primary key,
    count integer not null,
    "expiresAt" text not null
  )`,
]

export async function createAccountTables(trx: Db): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(trx)
}
