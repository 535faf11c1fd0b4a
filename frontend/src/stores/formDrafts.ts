/** Unsaved fields by form, kept outside React so that they outlive the form that holds them. */
export const formDrafts = new Map<string, Record<string, unknown>>()
