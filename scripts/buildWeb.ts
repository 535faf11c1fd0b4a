import { createHash } from 'node:crypto'
import { cpSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { runExpo } from './expo'

const stampPath = 'frontend/dist/web.stamp'
const inputs = [
  'package-lock.json',
  'shared/src',
  'frontend/src',
  'frontend/public/index.html',
  'frontend/app.config.ts',
  'frontend/metro.config.js',
  'scripts/buildWeb.ts',
]

function filesIn(path: string): string[] {
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path]
}

const hash = createHash('sha256')
for (const path of inputs.flatMap(filesIn).filter((file) => !/\.test\.tsx?$/.test(file)))
  hash.update(path).update(readFileSync(path))
const stamp = hash.digest('hex')

if (!existsSync(stampPath) || readFileSync(stampPath, 'utf8') !== stamp) {
  console.log('Building the app…')
  cpSync(
    'node_modules/pdfjs-dist/legacy/build/pdf.worker.min.mjs',
    'frontend/public/vendor/pdfjs/pdf.worker.min.mjs',
  )
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web'])
  writeFileSync(stampPath, stamp)
}
