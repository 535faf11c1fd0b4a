#!/usr/bin/env node
import manifest from '../../package.json' with { type: 'json' }

const USAGE = `Usage: deal-workspace [--help | --version]

Serves the Deal Workspace app and its API. Settings come from the environment:

  PORT, HOST     Where to listen (4300 on localhost)
  DATA_DIR       Where to keep shared workspaces (your user's data folder)
  DATABASE_URL   A PostgreSQL address (SQLite in DATA_DIR)
  PUBLIC_URL     The address that users reach it at, for mailed links
  SMTP_URL       The mail server (links are printed in the log)

docs/hosting.md has the rest.`

const [option] = process.argv.slice(2)
if (option === undefined) {
  await import('./main')
} else if (option === '--version') {
  console.log(manifest.version)
} else if (option === '--help') {
  console.log(USAGE)
} else {
  console.error(`There is no option "${option}".\n\n${USAGE}`)
  process.exitCode = 2
}
