import type { ConcernFinder } from '../deals/concern'

export const deadlineConcerns: ConcernFinder = () => []
