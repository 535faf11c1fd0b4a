import { test as base, expect, type Page } from '@playwright/test'

/** Collects what no journey may cause: an uncaught error, or a request to another origin. */
export function watchForFaults(page: Page, baseURL: string) {
  const faults: string[] = []
  page.on('pageerror', (error) => faults.push(`Uncaught: ${error.stack ?? error.message}`))
  page.on('request', (request) => {
    const url = request.url()
    if (/^(https?|wss?):/.test(url) && !url.startsWith(baseURL)) faults.push(`Request to ${url}`)
  })
  return faults
}

export const test = base.extend<{ newDevice: () => Promise<Page> }>({
  page: async ({ page, baseURL }, provide) => {
    const faults = watchForFaults(page, baseURL!)
    await provide(page)
    expect(faults).toEqual([])
  },
  /** Gives a page in a browser profile of its own. */
  newDevice: async ({ browser, baseURL }, provide) => {
    const devices: { page: Page; faults: string[] }[] = []
    await provide(async () => {
      const page = await (await browser.newContext()).newPage()
      devices.push({ page, faults: watchForFaults(page, baseURL!) })
      return page
    })
    for (const { page } of devices) await page.context().close()
    expect(devices.flatMap(({ faults }) => faults)).toEqual([])
  },
})

export { expect }
