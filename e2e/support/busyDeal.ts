import { execFileSync } from 'node:child_process'

export const HOSTILE = '<img src=x onerror="alert(1)"> & 1/2" gap'

/**
 * A deal on the eve of closing, with every kind of record. It is written by another process,
 * since Playwright's loader cannot import the app's source.
 */
export function seedBusyDeal({ findings = 6, photos = 6 } = {}) {
  const script = ['e2e/support/writeBusyDeal.ts', String(findings), String(photos)]
  const output = execFileSync(process.execPath, ['--import', 'tsx', ...script], {
    env: { ...process.env, TSX_TSCONFIG_PATH: 'tsconfig.lint.json' },
    maxBuffer: Infinity,
  })
  const seed: { database: string; photoKeys: string[]; openItems: string[] } = JSON.parse(
    String(output),
  )
  return { ...seed, database: Buffer.from(seed.database, 'base64') }
}
