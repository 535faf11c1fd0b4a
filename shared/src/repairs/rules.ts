import type { DealRules } from '../actions/types'

export const repairRules: DealRules = {}
