export * from './scanDraft'
