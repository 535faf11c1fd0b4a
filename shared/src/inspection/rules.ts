import type { DealRules } from '../actions/types'

export const inspectionRules: DealRules = {}
