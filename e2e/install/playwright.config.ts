import { defineConfig } from '@playwright/test'
import journeys from '../../playwright.config'

export default defineConfig({
  testMatch: 'package.check.ts',
  outputDir: '../../test-results/install',
  workers: 1,
  // Where no prebuilt SQLite can be downloaded, each install compiles it.
  timeout: 30 * 60_000,
  expect: journeys.expect,
  reporter: 'list',
  use: journeys.use,
})
