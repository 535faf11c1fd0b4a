import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend/src', import.meta.url)) } },
  test: {
    include: ['{shared,backend,frontend}/src/**/*.test.ts', 'backend/tests/**/*.test.ts'],
    testTimeout: 60_000,
  },
})
