/** Told what is under way and how much of it is done, from 0 to 1. It stops the work by throwing. */
export type Report = (step: string, share: number) => void
