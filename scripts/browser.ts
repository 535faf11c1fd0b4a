import which from 'which'

const commands = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome']

/** Chrome or Chromium from `CHROME_PATH` or `PATH`. Undefined leaves Playwright to use its own. */
export function findBrowser(): string | undefined {
  return (
    process.env.CHROME_PATH ||
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ||
    undefined
  )
}
