import { z } from 'zod'
import { idField, MAX_NOTES_LENGTH } from '../records'
import { accountEmailField } from './accounts'
import { memberRoleField, type SentInvite } from './members'

/** Crockford's base 32, which leaves out the letters that are read as digits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
export const INVITE_CODE_LENGTH = 16

const CODE_HINT = 'Enter the code from your invite. It has 16 letters and digits.'
const CODE_IN_MESSAGE = /\b[0-9A-Z]{4}(?:-[0-9A-Z]{4}){3}\b/

/** Takes a code however it was typed, or the whole message that it came in. */
const inviteCodeField = z
  .string()
  .max(MAX_NOTES_LENGTH, { error: CODE_HINT, abort: true })
  .transform((typed) =>
    (CODE_IN_MESSAGE.exec(typed)?.[0] ?? typed)
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .pipe(z.string().length(INVITE_CODE_LENGTH, CODE_HINT))

/**
 * `POST /workspaces/{id}/invites` answers 201 with an `IssuedInvite`, and replaces any earlier
 * invite to that address. `DELETE /workspaces/{id}/invites/{inviteId}` (204) withdraws one.
 */
export const newInviteSchema = z.object({ email: accountEmailField, role: memberRoleField })
export type NewInviteRequest = z.infer<typeof newInviteSchema>

export interface IssuedInvite extends SentInvite {
  /** Given only this once, since the server keeps just its hash. */
  code: string
  /** The code with how to use it: the text of the mail, for the share sheet. */
  invitation: string
  /** False where the server has no mail set up or sending failed, so the owner must pass it on. */
  isMailed: boolean
}

/** `POST /invites/accept` answers a `JoinedWorkspace`, or 410. */
export const inviteCodeSchema = z.object({ code: inviteCodeField })
export type InviteCodeRequest = z.infer<typeof inviteCodeSchema>

/** `POST /invites/{inviteId}/accept` does the same for a proven mailbox, with no code. */
export const inviteIdSchema = z.object({ inviteId: idField })
