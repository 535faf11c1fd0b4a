import fc from 'fast-check'
import { expect, test } from 'vitest'
import { brandPalette, paperInks } from './branding'
import { darkPalette, lightPalette, tones, type Palette } from './palettes'

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
const luminance = (rgb: number[]) =>
  rgb
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, at) => sum + value * [0.2126, 0.7152, 0.0722][at], 0)
const contrast = (one: number[], other: number[]) => {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}
const over = (under: number[], top: number[], opacity: number) =>
  under.map((value, at) => value + (top[at] - value) * opacity)

/** Each tone as text on each ground, on its own tint, and as a button's fill. */
function expectReadable(palette: Palette, grounds: number[][]) {
  const ratios = tones.flatMap((tone) => {
    const ink = channels(palette[tone])
    const tinted = (ground: number[]) => over(ground, ink, 0.1)
    const under = [...grounds, ...grounds.map(tinted), channels(palette.onAccent)]
    return under.map((ground) => ({ tone, ratio: contrast(ink, ground) }))
  })
  // Notices and icon tiles put body text on another tone's tint.
  for (const tone of tones) {
    for (const ground of grounds) {
      const tinted = over(ground, channels(palette[tone]), 0.1)
      ratios.push({ tone, ratio: contrast(channels(palette.body), tinted) })
    }
  }
  expect(ratios.filter(({ ratio }) => ratio < 4.5)).toEqual([])
}

test.each([darkPalette, lightPalette])('every $scheme tone is readable', (palette) => {
  expectReadable(palette, [palette.canvas, palette.card].map(channels))
})

const channel = fc.oneof(fc.constantFrom(0, 255), fc.nat(255))
const color = fc
  .tuple(channel, channel, channel)
  .map((rgb) => `#${Buffer.from(rgb).toString('hex').toUpperCase()}`)
const brand = fc.record({ primaryColor: fc.option(color), accentColor: fc.option(color) })
const seeded = { seed: 6, numRuns: 200 }

test.each(['dark', 'light'] as const)(
  '%s text stays at AA with any colours, over any pixel of any picture',
  (scheme) => {
    fc.assert(
      fc.property(brand, fc.option(color, { freq: 2 }), (colors, pixel) => {
        const palette = brandPalette(scheme, colors, pixel !== null)
        const canvas = channels(palette.canvas)
        const { wash = [], opacity = 0 } = palette.backdrop ?? {}
        const backdrop = wash.flatMap((stop) =>
          [0, 0.25, 0.5, 0.75, 1].map((strength) =>
            over(canvas, over(pixel ? channels(pixel) : canvas, channels(stop), strength), opacity),
          ),
        )
        expectReadable(palette, [canvas, channels(palette.card), ...backdrop])
      }),
      seeded,
    )
  },
)

test('any colours can be read on paper', () => {
  fc.assert(
    fc.property(brand, (colors) =>
      Object.values(paperInks(colors)).every((ink) => contrast(channels(ink), [1, 1, 1]) >= 4.5),
    ),
    seeded,
  )
})

test('a colour that can be read is kept as it is', () => {
  const colors = { primaryColor: '#1E3A8A', accentColor: '#FACC15' }
  expect(brandPalette('light', colors, false).accent).toBe('#1E3A8A')
  expect(brandPalette('dark', colors, false).highlight).toBe('#FACC15')
  expect(paperInks(colors).primary).toBe('#1E3A8A')
})
