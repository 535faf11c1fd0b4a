import { z } from 'zod'
import { lineField, MAX_LINE_LENGTH } from '../records'
import { bareEmail, emailKey } from '../values'

export const MIN_PASSWORD_LENGTH = 10

const EMAIL_HINT = 'Enter an email address, such as dana@example.com.'

/** Stricter than a contact's address, because the server sends mail to it. */
export const accountEmailField = z
  .string()
  .max(MAX_LINE_LENGTH, { error: EMAIL_HINT, abort: true })
  .transform((typed) => emailKey(bareEmail(typed)))
  .pipe(z.email({ pattern: z.regexes.html5Email, error: EMAIL_HINT }).regex(/@.*\./, EMAIL_HINT))

/** Names go into mail and the server's log, where a control character could pass for markup. */
export const plainLineField = lineField.regex(
  /^[^\u0000-\u001f\u007f-\u009f]*$/,
  'Use one line of plain text.',
)

const passwordField = z.string().max(MAX_LINE_LENGTH, `Use at most ${MAX_LINE_LENGTH} characters.`)

const newPasswordField = passwordField.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
)

export interface Account {
  id: string
  name: string
  email: string
  /** True once a magic link has been redeemed. Until then, joining takes an invite's code. */
  isEmailProven: boolean
  /** False from the first proof of the mailbox until a new password is set. */
  hasPassword: boolean
}

/**
 * `POST /auth/refresh` trades a live token for a new one, and `POST /auth/signout` (204) ends it.
 * Neither has a body.
 */
export interface SignedIn {
  token: string
  expiresAt: string
  account: Account
}

/**
 * `POST /auth/signup` answers 202 with no body, whether or not the address was free.
 * Signing in is the next step.
 */
export const signUpSchema = z.object({
  name: plainLineField,
  email: accountEmailField,
  password: newPasswordField,
})
export type SignUpRequest = z.infer<typeof signUpSchema>

/** `POST /auth/signin` answers `SignedIn`, or 401. */
export const signInSchema = z.object({
  email: accountEmailField,
  password: passwordField.min(1, 'Enter your password.'),
})
export type SignInRequest = z.infer<typeof signInSchema>

/**
 * `POST /auth/magic-link` answers 202 with no body. The mailed link leads on to
 * `dealworkspace://sign-in?server=…&token=…`, or to the same path in the browser.
 */
export const magicLinkSchema = z.object({ email: accountEmailField })
export type MagicLinkRequest = z.infer<typeof magicLinkSchema>

/** `POST /auth/redeem` answers `SignedIn`, or 410. An address with no account gets one. */
export const redeemLinkSchema = z.object({
  token: z.string().regex(/^[\w-]{43}$/, 'This link is incomplete. Ask for a new one.'),
})
export type RedeemLinkRequest = z.infer<typeof redeemLinkSchema>

/**
 * `POST /auth/password` answers the `Account`, and signs out every other device.
 * It answers 403 where there is a password already and this sign-in is not from a recent link.
 */
export const newPasswordSchema = z.object({
  password: newPasswordField,
  name: plainLineField.optional(),
})
export type NewPasswordRequest = z.infer<typeof newPasswordSchema>
