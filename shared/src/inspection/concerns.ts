import type { ConcernFinder } from '../deals/concern'

export const inspectionConcerns: ConcernFinder = () => []
