import { expect, type Page } from '@playwright/test'
import { startApp } from '../steps/app'

/** expo-sqlite keeps each database in a pool file, after a header that starts with its name. */
export const installSeed = `(async () => {
  const HEADER = 4096
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite')
  for await (const handle of pool.values()) {
    if (!(await (await handle.getFile()).slice(0, 512).text()).includes('local.db\\0')) continue
    const stream = await handle.createWritable({ keepExistingData: true })
    await stream.truncate(HEADER)
    await stream.seek(HEADER)
    await (await fetch('/seed.db')).body.pipeTo(stream)
  }
})()`

/** Draws a different grainy JPEG for each key, into the local workspace's files folder. */
const drawPhotos = (keys: string[], width: number) => `(async () => {
  const root = await navigator.storage.getDirectory()
  const folder = await root.getDirectoryHandle('files-local', { create: true })
  const [width, height] = [${width}, ${width * 0.75}]
  const grain = new OffscreenCanvas(128, 128)
  const dots = Uint8ClampedArray.from({ length: 128 * 128 * 4 }, (_, at) => Math.random() * (at % 4 === 3 ? 70 : 255))
  grain.getContext('2d').putImageData(new ImageData(dots, 128), 0, 0)
  for (const [n, key] of ${JSON.stringify(keys)}.entries()) {
    const canvas = n % 5 === 4 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height)
    const pen = canvas.getContext('2d')
    pen.scale(canvas.width / 8, canvas.height / 6)
    pen.fillStyle = 'hsl(' + n * 47 + ' 25% 72%)'
    pen.fillRect(0, 0, 8, 6)
    pen.fillStyle = 'hsl(' + n * 47 + ' 30% 35%)'
    pen.fill(new Path2D('M1 3L4 1L7 3V6H1z'))
    pen.resetTransform()
    pen.fillStyle = pen.createPattern(grain, 'repeat')
    pen.fillRect(0, 0, canvas.width, canvas.height)
    const stream = await (await folder.getFileHandle(key, { create: true })).createWritable()
    await stream.write(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }))
    await stream.close()
  }
})()`

interface Seed {
  database: Buffer
  photoKeys: string[]
  photoWidth?: number
  now: string
}

/** Opens the app on a local workspace that was written outside the browser. */
export async function startSeeded(
  page: Page,
  { database, photoKeys, photoWidth = 800, now }: Seed,
) {
  await startApp(page, { now })
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }))
  await page.route('/seed.db', (route) => route.fulfill({ body: database }))
  await page.goto('/blank')
  // The app's database worker lets go of its files a moment after its page has gone.
  await expect(() => page.evaluate(installSeed)).toPass()
  await page.evaluate(drawPhotos(photoKeys, photoWidth))
  await page.goto('/')
}
