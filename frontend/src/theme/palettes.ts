/** Colours for text and icons. Each passes WCAG AA on the canvas, on a card and on its own tint. */
export const tones = [
  'heading',
  'body',
  'secondary',
  'accent',
  'highlight',
  'good',
  'warning',
  'bad',
  'violet',
  'orange',
  'pink',
  'teal',
  'lime',
  'indigo',
  'cyan',
] as const
export type Tone = (typeof tones)[number]

/** A brand's primary colour becomes `accent`, and its accent colour `highlight`. */
export interface Palette extends Record<Tone, string> {
  scheme: 'dark' | 'light'
  canvas: string
  card: string
  onAccent: string
  cardOutline: string
  controlOutline: string
  divider: string
  scrim: string
  glow: string
  /** Behind a page of a document, which is white in either scheme. */
  paper: string
  /** What a brand lays over the canvas. */
  backdrop?: { wash: readonly [string, string]; opacity: number }
}

export const darkPalette: Palette = {
  scheme: 'dark',
  canvas: '#000000',
  card: '#0C1220',
  heading: '#F1F5F9',
  body: '#CBD5E1',
  secondary: '#94A3B8',
  accent: '#0FA4E9',
  highlight: '#94A3B8',
  onAccent: '#000000',
  good: '#34D399',
  warning: '#FBBF24',
  bad: '#F87171',
  violet: '#A78BFA',
  orange: '#FB923C',
  pink: '#F472B6',
  teal: '#2DD4BF',
  lime: '#A3E635',
  indigo: '#818CF8',
  cyan: '#67E8F9',
  cardOutline: '#0FA4E940',
  controlOutline: '#64748B',
  divider: '#1E293B',
  scrim: '#000000B3',
  glow: '0 0 18px #0FA4E914',
  paper: '#FFFFFF',
}

export const lightPalette: Palette = {
  scheme: 'light',
  canvas: '#EAEEF3',
  card: '#FFFFFF',
  heading: '#0F172A',
  body: '#1E293B',
  secondary: '#475569',
  accent: '#0354D1',
  highlight: '#475569',
  onAccent: '#FFFFFF',
  good: '#166534',
  warning: '#854D0E',
  bad: '#B42318',
  violet: '#6D28D9',
  orange: '#9A3412',
  pink: '#9D174D',
  teal: '#115E59',
  lime: '#3F6212',
  indigo: '#4338CA',
  cyan: '#155E75',
  cardOutline: '#D5DBE4',
  controlOutline: '#64748B',
  divider: '#D5DBE4',
  scrim: '#0F172A80',
  glow: '0 1px 3px #0F172A14',
  paper: '#FFFFFF',
}

export const TINT_OPACITY = 0x1a / 0xff

/** A six-digit colour at 10%. */
export function tint(colour: string): string {
  return `${colour}1A`
}
