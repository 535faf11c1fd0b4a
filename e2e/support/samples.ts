import { join } from 'node:path'
import { test } from '@playwright/test'

/** A real PDF's path. The test is skipped where SAMPLES_DIR is not set. */
export function samplePath(name: string) {
  test.skip(!process.env.SAMPLES_DIR, 'SAMPLES_DIR is not set')
  return join(process.env.SAMPLES_DIR!, name)
}
