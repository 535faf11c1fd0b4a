import { getContrast, lighten, parseToRgba, rgba, toHex } from 'color2k'
import { darkPalette, lightPalette, TINT_OPACITY, tones, type Palette } from './palettes'

export interface BrandColors {
  primaryColor: string | null
  accentColor: string | null
}

/** How strongly the wash of the brand's colours, or its picture, shows through the canvas. */
const WASH_OPACITY = 0.14
const PICTURE_OPACITY = 0.22
// WCAG AA is 4.5. The rest covers a screen's rounding of blended colours.
const LEAST_CONTRAST = 4.6
const STEPS = 64
const [BLACK, WHITE] = ['#000000', '#FFFFFF']

/** Makes a colour from the same channel of each of `colors`. */
function byChannel(colors: string[], combine: (...values: number[]) => number): string {
  const channel = (at: 0 | 1 | 2): number =>
    Math.round(combine(...colors.map((color) => parseToRgba(color)[at])))
  return toHex(rgba(channel(0), channel(1), channel(2), 1)).toUpperCase()
}

function blend(ground: string, over: string, opacity: number): string {
  return byChannel([ground, over], (under, top) => under + (top - under) * opacity)
}

/** The nearest shade of the same hue, on the way to black or white, that can be read on each ground. */
function readable(color: string, extreme: string, groundsFor: (ink: string) => string[]): string {
  let ink = color
  for (let step = 1; step <= STEPS; step++) {
    if (groundsFor(ink).every((ground) => getContrast(ink, ground) >= LEAST_CONTRAST)) return ink
    ink = toHex(lighten(color, (extreme === WHITE ? step : -step) / STEPS)).toUpperCase()
  }
  return extreme
}

/** The palette in a brand's colours. Any text colour that would fall below WCAG AA is shifted until it passes. */
export function brandPalette(
  scheme: Palette['scheme'],
  { primaryColor, accentColor }: BrandColors,
  hasPicture: boolean,
): Palette {
  const isDark = scheme === 'dark'
  const base = isDark ? darkPalette : lightPalette
  if (!primaryColor && !accentColor && !hasPicture) return base
  const extreme = isDark ? WHITE : BLACK
  const primary = primaryColor ?? base.accent
  const wash = [primary, accentColor ?? primary] as const
  const opacity = hasPicture ? PICTURE_OPACITY : WASH_OPACITY
  // A picture can have any colour anywhere, so text is judged on the worst.
  const worst = hasPicture
    ? extreme
    : byChannel([...wash, base.canvas], isDark ? Math.max : Math.min)
  const grounds = [base.card, blend(base.canvas, worst, opacity)]
  const fit = (color: string): string =>
    readable(color, extreme, (ink) => grounds.map((ground) => blend(ground, ink, TINT_OPACITY)))

  const chosen = { ...base, accent: primary, highlight: accentColor ?? base.highlight }
  const palette = { ...chosen, backdrop: { wash, opacity } }
  for (const tone of tones) palette[tone] = fit(chosen[tone])
  const outline = accentColor ? palette.highlight : palette.accent
  return isDark
    ? { ...palette, cardOutline: `${outline}40`, glow: `0 0 18px ${outline}14` }
    : palette
}

/** A brand's colours as text on white paper. */
export function paperInks({ primaryColor, accentColor }: BrandColors): {
  primary: string
  accent: string
} {
  const onPaper = (color: string): string => readable(color, BLACK, () => [lightPalette.paper])
  const primary = onPaper(primaryColor ?? lightPalette.accent)
  return { primary, accent: accentColor ? onPaper(accentColor) : primary }
}

/** Colours to choose from, by name. Any other can be typed. */
export const brandSwatches = {
  Navy: '#1E3A8A',
  Teal: '#0F766E',
  Green: '#15803D',
  Gold: '#C99700',
  Red: '#C8102E',
  Purple: '#6D28D9',
  Charcoal: '#334155',
}
