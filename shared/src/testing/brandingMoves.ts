import type { Moves } from './dice'

export const brandingMoves: Moves<'setBranding'> = {
  setBranding: (dice) => ({
    brokerage: dice.text(),
    primaryColor: dice.one([null, '#1E3A8A', '#C8102E']),
  }),
}
