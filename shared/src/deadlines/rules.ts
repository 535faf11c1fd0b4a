import type { DealRules } from '../actions/types'

export const deadlineRules: DealRules = {}
