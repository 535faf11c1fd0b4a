import type { ConcernFinder } from '../deals/concern'

export const documentConcerns: ConcernFinder = () => []
