// Each fixture was written by the release that introduced its format, beside what that release read
// back from it. They never change: every later release must open them whole.
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { addProperty } from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { openBareWorkspace } from './support/workspaces'
import { readEverything } from './sqlite/everyRecord'
import { backUp, contentsOf, restore } from './support/archives'
import { documentsPath } from './support/disk'

beforeEach(() => void jest.useRealTimers())

const fixture = (name: string) =>
  gunzipSync(readFileSync(join(__dirname, 'fixtures', `${name}.gz`)))
const expected = (name: string) => JSON.parse(fixture(`${name}.expected.json`).toString())

test.each(['database-1', 'database-2'])(
  '%s opens whole, survives a backup, and takes a write',
  async (name) => {
    writeFileSync(documentsPath('released.db'), fixture(`${name}.db`))
    const opened = await openBareWorkspace('released', 'UTC')
    expect(await readEverything(opened.store)).toMatchObject(expected(name))

    await restore(opened, await backUp(opened))
    expect(await readEverything(opened.store)).toMatchObject(expected(name))
    await opened.run(addProperty, plainProperty)
  },
)

test('a format 1 backup restores whole', async () => {
  const opened = await openBareWorkspace('empty', 'UTC')
  await restore(opened, new Uint8Array(fixture('backup-1.zip')))

  // It was made from the workspace in database-2.
  const records = expected('database-2')
  const { workspace, document, attachment, scanPage } = records
  const files = [
    workspace[0].logoKey,
    ...[document, attachment, scanPage].map(([row]) => row.fileKey),
  ]
  expect(await contentsOf(opened)).toMatchObject({ ...records, files: files.sort() })
})
