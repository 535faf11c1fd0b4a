/**
 * Unsaved fields by workspace and form, kept outside React so that they outlive the form that
 * holds them.
 */
export const formDrafts = new Map<string, Record<string, unknown>>()

export function formDraftKey(workspaceKey: string, formKey: string): string {
  return `${workspaceKey}/${formKey}`
}

export function forgetFormDrafts(workspaceKey: string): void {
  for (const key of formDrafts.keys())
    if (key.startsWith(formDraftKey(workspaceKey, ''))) formDrafts.delete(key)
}
