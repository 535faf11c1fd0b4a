export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const
export type Space = keyof typeof space

export const radius = { input: 10, card: 14, sheet: 20, pill: 999 } as const

export const size = {
  control: 48,
  target: 44,
  icon: 20,
  smallIcon: 16,
  readableWidth: 720,
  twoPaneWidth: 600,
} as const
