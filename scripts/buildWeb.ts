import { createHash } from 'node:crypto'
import { cpSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { runExpo } from './expo'

const stampPath = 'frontend/dist/web.stamp'
const inputs = [
  'package-lock.json',
  'shared/src',
  'frontend/src',
  'frontend/public/index.html',
  'frontend/app.config.ts',
  'frontend/babel.config.js',
  'frontend/metro.config.js',
  'scripts/buildWeb.ts',
]

/** The app serves all of pdf.js itself, so that reading a document contacts no other host. */
const pdfjsFiles = [
  'LICENSE',
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/pdf_viewer.mjs',
  'legacy/web/pdf_viewer.css',
  'legacy/web/images',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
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
  for (const path of pdfjsFiles) {
    cpSync(
      join('node_modules/pdfjs-dist', path),
      join('frontend/public/vendor/pdfjs', basename(path)),
      { recursive: true },
    )
  }
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web'])
  writeFileSync(stampPath, stamp)
}
