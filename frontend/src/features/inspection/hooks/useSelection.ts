import { useMemo, useState } from 'react'

export interface Selection {
  /** The list shows checkboxes. */
  isOn: boolean
  ids: ReadonlySet<string>
  toggle(id: string): void
  /** Turns selecting on, with just these. */
  select(ids: readonly string[]): void
  stop(): void
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null)
  return useMemo(
    () => ({
      isOn: ids !== null,
      ids: ids ?? new Set(),
      toggle: (id) =>
        setIds((before) => {
          const after = new Set(before)
          if (!after.delete(id)) after.add(id)
          return after
        }),
      select: (chosen) => setIds(new Set(chosen)),
      stop: () => setIds(null),
    }),
    [ids],
  )
}
