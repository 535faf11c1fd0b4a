import { linkFields, recordTypes } from '@deal-workspace/shared'
import { expect, test } from 'vitest'
import { emptyDatabase, openTestStore } from '../../tests/sqlite/testStore'
import { migrate } from './migrate'
import { migrations } from './migrations'
import { columnsOf } from './rows'

test.each(recordTypes)("the %s table has its record's fields and links", async (type) => {
  const { sqlite } = await openTestStore()
  const columns = sqlite.pragma(`table_info("${type}")`).map(({ name }) => name)
  expect(columns).toEqual(expect.arrayContaining(columnsOf[type].map(({ name }) => name)))

  const isSingle = (field) =>
    columnsOf[type].some(({ name, form }) => name === field && form === 'plain')
  const links = linkFields.filter(({ from, field }) => from === type && isSingle(field))
  const keys = sqlite
    .pragma(`foreign_key_list("${type}")`)
    .filter(({ from }) => from !== 'transactionId')
  expect(keys.map(({ from, table }) => `${from} ${table}`).sort()).toEqual(
    links.map(({ field, to }) => `${field} ${to}`).sort(),
  )
})

test('a failed migration leaves the database as it was', async () => {
  const { sqlite, db } = await openTestStore()
  const before = sqlite.serialize()
  await expect(migrate(db, [...migrations, ['DELETE FROM workspace', 'NOT SQL']])).rejects.toThrow(
    'syntax',
  )
  expect(sqlite.serialize().equals(before)).toBe(true)
})

test('a database from a newer release is refused and left untouched', async () => {
  const { sqlite, db } = emptyDatabase()
  sqlite.pragma(`user_version = ${migrations.length + 1}`)
  const before = sqlite.serialize()
  await expect(migrate(db)).rejects.toThrow('newer version')
  expect(sqlite.serialize().equals(before)).toBe(true)
})
