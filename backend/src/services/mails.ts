import type { Role } from '@deal-workspace/shared'
import type { Mail } from '../core/mailer'

export function magicLinkMail(to: string, link: string, minutes: number): Mail {
  return {
    to,
    subject: 'Your link to sign in to Deal Workspace',
    text: [
      `Open this link to sign in. It works once, for ${minutes} minutes.`,
      link,
      'If you did not ask for it, ignore this mail.',
    ].join('\n\n'),
  }
}

export function addressTakenMail(to: string, server: string): Mail {
  return {
    to,
    subject: 'You already have a Deal Workspace account',
    text: [
      `Someone tried to create an account for this address at ${server}, where it has one already. Nothing was changed.`,
      'If that was you, sign in with your password. If you do not know it, sign in with a link and choose a new one.',
    ].join('\n\n'),
  }
}

interface Invitation {
  inviter: string
  workspace: string
  role: Role
  code: string
  days: number
  server: string
}

export function inviteMail(
  to: string,
  { inviter, workspace, role, code, days, server }: Invitation,
): Mail {
  return {
    to,
    subject: `Join ${workspace} in Deal Workspace`,
    text: [
      `${inviter} has invited you to ${workspace} in Deal Workspace, as ${role}.`,
      `Sign in to the server at ${server} and enter this code:`,
      code,
      `It works once, for ${days} days. You need no code if you sign in with a link sent to ${to}.`,
    ].join('\n\n'),
  }
}
