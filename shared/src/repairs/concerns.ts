import type { ConcernFinder } from '../deals/concern'

export const repairConcerns: ConcernFinder = () => []
