import { defineConfig } from '@playwright/test'
import journeys from './playwright.config'

export default defineConfig({
  testDir: 'e2e/install',
  testMatch: 'package.check.ts',
  workers: 1,
  // Where no prebuilt SQLite can be downloaded, each install compiles it.
  timeout: 30 * 60_000,
  expect: journeys.expect,
  reporter: 'list',
  use: journeys.use,
})
