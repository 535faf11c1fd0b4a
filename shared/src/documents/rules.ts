import type { DealRules } from '../actions/types'

export const documentRules: DealRules = {}
