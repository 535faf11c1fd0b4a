import type { ConcernFinder } from '../deals/concern'

export const checklistConcerns: ConcernFinder = () => []
