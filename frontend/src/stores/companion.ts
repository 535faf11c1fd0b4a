import { create } from 'zustand'

export type CompanionChoice = { documentId: string; page: number } | { personId: string }

interface Companion {
  /** What each deal's side panel shows. A deal with no entry shows its deadlines. */
  byDeal: Record<string, CompanionChoice | undefined>
  /** Rises with each choice, so that choosing the same page again returns to it. */
  choiceCount: number
}

export const useCompanion = create<Companion>()(() => ({ byDeal: {}, choiceCount: 0 }))

export function showInCompanion(transactionId: string, choice: CompanionChoice | undefined): void {
  useCompanion.setState(({ byDeal, choiceCount }) => ({
    byDeal: { ...byDeal, [transactionId]: choice },
    choiceCount: choiceCount + 1,
  }))
}
