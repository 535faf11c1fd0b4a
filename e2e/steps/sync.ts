import { expect, type Page } from '@playwright/test'

/** Airplane mode, as the browser has it. */
export const goOffline = (page: Page) => page.context().setOffline(true)
export const reconnect = (page: Page) => page.context().setOffline(false)

/** For what reaches a device by its periodic sync, after a retry on the other side. */
export const expectSoon = expect.configure({ timeout: 45_000 })
