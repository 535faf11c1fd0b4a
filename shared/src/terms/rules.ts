import type { DealRules } from '../actions/types'

export const termsRules: DealRules = {}
