import assert from 'node:assert/strict'
import { cpSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { runExpo } from './expo'
import { checkAndroidProject, checkIosProject } from './nativeProjects'

const HERMES_MAGIC = 'c61fbc03c103191f'
const platforms = ['ios', 'android']
const output = 'frontend/dist/phones'

function exportBundles(): void {
  const flags = platforms.flatMap((platform) => ['--platform', platform])
  runExpo(['export', ...flags, '--output-dir', 'dist/phones'])
  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'))
  for (const platform of platforms) {
    const bundle = readFileSync(join(output, fileMetadata[platform].bundle))
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `${platform} is not Hermes bytecode`)
    console.log(`  ${platform}: ${(bundle.length / 2 ** 20).toFixed(1)} MB`)
  }
}

/** Prebuild edits package.json and replaces `ios/` and `android/`, so it runs on a copy. */
async function checkNativeProjects(): Promise<void> {
  const copy = 'frontend/dist/prebuild'
  rmSync(copy, { recursive: true, force: true })
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins'])
    cpSync(join('frontend', name), join(copy, name), { recursive: true })
  try {
    runExpo(['prebuild', '--no-install'], copy)
    checkIosProject(join(copy, 'ios'))
    await checkAndroidProject(join(copy, 'android'))
  } finally {
    rmSync(copy, { recursive: true })
  }
}

console.log('Checking the Info.plist and the manifest…')
await checkNativeProjects()
console.log('Exporting the Hermes bundles…')
exportBundles()
