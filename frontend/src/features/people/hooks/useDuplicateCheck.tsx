import { emailKey, phoneKey, type Person, type PersonInput } from '@deal-workspace/shared'
import { useSheets } from '@/components/ui'
import { findByContact } from '@/database'
import { useOpenWorkspace } from '@/features/workspace'
import { DuplicateSheet } from '../components/DuplicateSheet'

interface DuplicateCheck {
  /** The person being edited. Details that they already had raise no question. */
  stored?: Person
  onUseExisting?(person: Person): void
}

function ifNew(
  typed: string | null,
  stored: string | null | undefined,
  keyOf: (detail: string) => string,
): string | null {
  return typed && stored && keyOf(typed) === keyOf(stored) ? null : typed
}

/** Answers whether to save. Where someone has the same email or phone, it asks the user. */
export function useDuplicateCheck({
  stored,
  onUseExisting,
}: DuplicateCheck): (person: PersonInput) => Promise<boolean> {
  const { db } = useOpenWorkspace().store
  const sheets = useSheets()
  return async ({ email, phone }) => {
    const matches = await findByContact(db, {
      email: ifNew(email, stored?.email, emailKey),
      phone: ifNew(phone, stored?.phone, phoneKey),
    })
    if (matches.length === 0) return true
    return new Promise((onAnswer) =>
      sheets.open(<DuplicateSheet {...{ matches, onUseExisting, onAnswer }} />),
    )
  }
}
