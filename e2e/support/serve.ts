// The server of the browser journeys: the real one, on a throwaway folder, with its mail kept.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { startMailServer } from '../../backend/tests/support/mailServer'
import { mailFile, serverFolder } from './mail'

rmSync(serverFolder, { recursive: true, force: true })
mkdirSync(serverFolder, { recursive: true })
process.on('exit', () => rmSync(serverFolder, { recursive: true, force: true }))

async function serve() {
  const mailServer = await startMailServer(({ to, text }) => writeFileSync(mailFile(to), text))
  process.once('SIGTERM', () => void mailServer.close())
  Object.assign(process.env, {
    HOST: 'localhost',
    DATA_DIR: join(serverFolder, 'data'),
    DATABASE_URL: '',
    PUBLIC_URL: '',
    SMTP_URL: mailServer.url,
    RATE_LIMIT_FACTOR: '1000',
  })
  await import('../../backend/src/main')
}

void serve()
