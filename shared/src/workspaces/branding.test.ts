import { expect, it } from 'vitest'
import { noBranding } from '../records'
import { MemoryWorkspace } from '../testing'
import { brandColorsForm, setBranding } from '.'

const typed = (primaryColor: string) => brandColorsForm.safeParse({ primaryColor, accentColor: '' })

it.each([
  ['#1E3A8A', '#1E3A8A'],
  [' 1e3a8a ', '#1E3A8A'],
  ['#f0a', '#FF00AA'],
  ['', null],
])('reads the colour "%s"', (text, color) => {
  expect(typed(text).data?.primaryColor).toBe(color)
})

it.each(['navy', '#12345', '#1E3A8A80', '#fff;}'])('refuses the colour "%s"', (text) => {
  expect(typed(text).error?.issues[0]?.message).toBe('Enter a hex colour, such as #1E3A8A.')
})

it('keeps the brokerage name through a reset', () => {
  const workspace = new MemoryWorkspace()
  workspace.run(setBranding, { brokerage: 'Harbor Realty', primaryColor: '#1E3A8A' })
  workspace.run(setBranding, noBranding)
  expect(workspace.snapshot.records.workspace).toMatchObject([
    { brokerage: 'Harbor Realty', ...noBranding },
  ])
})

it.each(['coordinator', 'agent', 'viewer'] as const)('refuses branding from a %s', (role) => {
  const workspace = new MemoryWorkspace()
  workspace.actor.role = role
  expect(workspace.attempt(setBranding, { accentColor: '#C99700' }).ok).toBe(false)
})
