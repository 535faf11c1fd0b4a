import {
  checklistStateLabels,
  formatInstant,
  type ChecklistItem,
  type Workspace,
} from '@deal-workspace/shared'

/** "Done · Dana · Apr 9, 2025, 2:10 PM". Null while the item is open. */
export function whoAndWhen(
  { state, doneBy, doneAt }: ChecklistItem,
  { timeZone }: Workspace,
): string | null {
  if (!doneAt) return null
  const parts = [doneBy, formatInstant(doneAt, timeZone)]
  return (state === 'done' ? parts : [checklistStateLabels[state], ...parts]).join(' · ')
}
