import { expect, test } from 'vitest'
import { darkPalette, lightPalette } from './palettes'

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
const luminance = (rgb: number[]) =>
  rgb
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, at) => sum + value * [0.2126, 0.7152, 0.0722][at], 0)
const contrast = (one: number[], other: number[]) => {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}
const tones =
  'heading body secondary accent good warning bad violet orange pink teal lime indigo cyan'.split(
    ' ',
  )

test.each([darkPalette, lightPalette])(
  'every $scheme tone is readable on the canvas, a card and its own tint',
  (palette) => {
    for (const tone of tones) {
      const text = channels(palette[tone])
      for (const ground of [palette.canvas, palette.card].map(channels)) {
        const tinted = ground.map((value, at) => 0.9 * value + 0.1 * text[at])
        expect(
          Math.min(contrast(text, ground), contrast(text, tinted)),
          tone,
        ).toBeGreaterThanOrEqual(4.5)
      }
    }
  },
)
