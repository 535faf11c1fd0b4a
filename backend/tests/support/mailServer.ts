import type { AddressInfo } from 'node:net'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

export interface ReceivedMail {
  /** Every recipient on the envelope, joined by commas. */
  to: string
  from: string | undefined
  subject: string | undefined
  text: string
  html: string | undefined
}

/** A real SMTP server on a loopback port, which asks for a password. */
export async function startMailServer(onMail: (mail: ReceivedMail) => void) {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(Buffer.concat(await stream.toArray()))
      const to = envelope.rcptTo.map(({ address }) => address).join()
      const { subject, text = '', html } = mail
      onMail({ to, from: mail.from?.address, subject, text, html })
      done()
    },
  })
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening))
  return {
    url: `smtp://mailer:p%40ss@127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>((closed) => server.close(closed)),
  }
}
