import { z } from 'zod'
import type { Action } from '../actions/types'
import { workspaceSchema, type Branding, type Workspace } from '../records'
import { typedField, typedText, unclear, understood, type Parsed } from '../values'

/** Takes a colour as brand guides give it: with or without the #, in either case, in 3 or 6 digits. */
export function parseColor(typed: string): Parsed<string> {
  const digits = /^#?\s*([0-9a-f]{6}|[0-9a-f]{3})$/i.exec(typed.trim())?.[1]?.toUpperCase()
  if (!digits) return unclear('Enter a hex colour, such as #1E3A8A.')
  return understood(`#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`)
}

const { shape } = workspaceSchema

export const brokerageForm = z.object({ brokerage: typedText(shape.brokerage) })

export const brandColorsForm = z.object({
  primaryColor: typedField(shape.primaryColor, parseColor, 'Enter a colour.'),
  accentColor: typedField(shape.accentColor, parseColor, 'Enter a colour.'),
})

/** Changes the fields that it is given. `noBranding` resets the look and keeps the name. */
export const setBranding: Action<Partial<Branding & Pick<Workspace, 'brokerage'>>> = {
  scope: () => ({}),
  apply(draft, { brokerage, primaryColor, accentColor, logoKey, backgroundKey }) {
    const changes = { brokerage, primaryColor, accentColor, logoKey, backgroundKey }
    draft.update('workspace', draft.workspace.id, changes)
  },
}
