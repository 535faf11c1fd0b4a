import type { Moves } from './dice'

/** Actions that bring in whole deals. They are not drawn at random. */
export type ArchiveBookend = never

export const archiveMoves: Moves<never> = {}
