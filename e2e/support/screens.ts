import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

const widths = [360, 412, 1000]

/**
 * Checks what is showing with axe, dark and light. With SHOTS_DIR set, it also saves
 * `<name>-<scheme>-<width>.png` there. The app's theme must be System, as `startApp` leaves it.
 */
export async function checkScreen(page: Page, name: string) {
  const viewport = page.viewportSize()!
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme })
    await expect(page.getByRole('main')).toHaveCSS(
      'background-color',
      colorScheme === 'dark' ? 'rgb(0, 0, 0)' : /^rgb\(2/,
    )
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    )
    expect(found.slice(0, 5), `axe on ${name}, ${colorScheme}`).toEqual([])

    if (!process.env.SHOTS_DIR) continue
    for (const width of widths) {
      await page.setViewportSize({ width, height: viewport.height })
      await page.waitForTimeout(250)
      await page.screenshot({
        path: `${process.env.SHOTS_DIR}/${name}-${colorScheme}-${width}.png`,
      })
    }
    await page.setViewportSize(viewport)
  }
}
