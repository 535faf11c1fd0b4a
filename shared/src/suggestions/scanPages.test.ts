import { expect, it } from 'vitest'
import { MAX_SCAN_PAGES, withPageAdded, withPageMoved } from './scanPages'

const page = (id) => ({ id, fileKey: id, width: 3, height: 4, quarterTurns: 0 })
const order = (pages) => pages.map(({ id }) => id).join('')

it('moves a page one place, and never off an end', () => {
  const pages = [...'abc'].map(page)
  expect(order(withPageMoved(pages, 'c', -1))).toBe('acb')
  expect(order(withPageMoved(pages, 'a', 1))).toBe('bac')
  expect(order(withPageMoved(pages, 'a', -1))).toBe('abc')
  expect(order(withPageMoved(pages, 'c', 1))).toBe('abc')
})

it('refuses a page past the limit, but still takes a retake', () => {
  const full = Array.from({ length: MAX_SCAN_PAGES }, (_, number) => page(`${number}`))
  expect(() => withPageAdded(full, page('new'))).toThrow(/holds 40 pages/)
  expect(withPageAdded(full, page('new'), '1')[1].id).toBe('new')
})
