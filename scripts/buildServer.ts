import { build } from 'esbuild'

// One file, so that the package installs without the workspaces or a compiler for TypeScript.
await build({
  entryPoints: ['backend/src/command.ts'],
  outfile: 'backend/dist/command.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['better-sqlite3', 'pg-native'],
  // The CommonJS packages inside expect `require`.
  banner: {
    js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
  },
})
