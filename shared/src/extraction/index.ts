export * from './suggestFields'
export type { SuggestedField, SuggestionTarget } from './targets'
