import type { Account } from '@deal-workspace/shared'

/** The one place where the token is kept. */
export interface Secret {
  read(): Promise<string | null>
  write(text: string): Promise<void>
  erase(): Promise<void>
}

/** A user on a server. */
export interface Holder {
  server: string
  userId: string
}

export interface DeviceUser extends Holder, Omit<Account, 'id'> {
  /** The server has refused their token. Their work waits for them to sign in again. */
  isExpired: boolean
}

/** A shelved copy is kept for its user if the server may lack any of it, and is otherwise erased. */
type Fate = 'shelve' | 'erase'

/** One user's copy of a shared workspace on this device. */
export interface WorkspaceCopy extends Holder {
  /** Names its database and its files folder. */
  key: string
  workspaceId: string
  name: string
  /** Its user's address, which outlasts an account that the server loses. */
  email: string
  /** It has not synced since a failure or a refusal, so this may be the only copy. */
  isInDoubt?: boolean
  /** What is still to be done with it, now that it is out of use. */
  fate?: Fate
}
