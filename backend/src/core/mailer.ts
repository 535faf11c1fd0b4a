import { createTransport } from 'nodemailer'
import type { Log } from './backend'
import type { Config } from './config'

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  /** Says whether the mail was handed on. A failure is logged, never thrown. */
  send(mail: Mail): Promise<boolean>
}

/** Short enough for the answer to reach the app before its own 15 s are up. */
const SMTP_TIMEOUT_MS = 6000

export function createMailer({ smtpUrl, mailFrom }: Config, log: Log): Mailer {
  if (smtpUrl === undefined) {
    return {
      async send({ to, subject, text }) {
        log.log(`Mail to ${to}, printed here because SMTP_URL is not set: ${subject}\n\n${text}\n`)
        return true
      },
    }
  }
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text })
        return true
      } catch (error) {
        log.error(`Mail to ${to} was not sent. Check SMTP_URL. ${(error as Error).message}`)
        return false
      }
    },
  }
}
