// Draws the app's icons into frontend/assets. Run it with `npx tsx scripts/drawIcons.ts`.
import { chromium } from '@playwright/test'
import { darkPalette } from '../frontend/src/theme/palettes'
import { findBrowser } from './browser'

const { accent, canvas, heading } = darkPalette

/** A house whose wall opens for a tick, on a 100-unit square. */
function mark(scale: number, house = accent, tick = heading): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none"
      stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
    <path stroke="${house}" d="M71 27 50 10 12 41v41a6 6 0 0 0 6 6h60a6 6 0 0 0 6-6V62"/>
    <path stroke="${tick}" d="m33 55 15 15 40-34"/>
  </g>`
}

const ground = (radius: number): string => `
  <radialGradient id="glow">
    <stop stop-color="${accent}" stop-opacity=".28"/><stop offset="1" stop-color="${accent}" stop-opacity="0"/>
  </radialGradient>
  <rect width="100" height="100" rx="${radius}" fill="${canvas}"/>
  <circle cx="50" cy="50" r="50" fill="url(#glow)"/>`

const pictures = [
  { path: 'icon.png', side: 1024, drawing: ground(0) + mark(0.64) },
  // Launchers and the splash screen may crop to the middle two thirds.
  { path: 'adaptive-icon.png', side: 1024, drawing: mark(0.46) },
  { path: 'splash.png', side: 640, drawing: mark(0.62) },
  { path: 'favicon.png', side: 96, drawing: ground(22) + mark(0.76) },
  {
    path: 'android/drawable-xxxhdpi/ic_reminder.png',
    side: 96,
    drawing: mark(1, 'white', 'white'),
  },
]

const browser = await chromium.launch({ channel: 'chromium', executablePath: findBrowser() })
for (const { path, side, drawing } of pictures) {
  const page = await browser.newPage({ viewport: { width: side, height: side } })
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg></body>`,
  )
  await page.screenshot({ path: `frontend/assets/${path}`, omitBackground: true })
}
await browser.close()
