import type { Moves } from './dice'

export const brandingMoves: Moves<never> = {}
