import type { ConcernFinder } from '../deals/concern'

export const termsConcerns: ConcernFinder = () => []
