import type { DealRules } from '../actions/types'

export const checklistRules: DealRules = {}
