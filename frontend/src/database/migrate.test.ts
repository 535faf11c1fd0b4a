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

test('a card stored in format 1 gains its other party', async () => {
  const { sqlite, db } = emptyDatabase()
  sqlite.pragma('foreign_keys = OFF')
  for (const statement of [...migrations[0]!, 'PRAGMA user_version = 1']) sqlite.exec(statement)
  sqlite.exec(`
    INSERT INTO dealCard (transactionId, address, locality, stage, side, urgency, updatedAt, searchText)
    VALUES ('deal', '', '', 'offer', 'seller', '', '', '');
    INSERT INTO person (id, version, writtenBy, name, role, searchText)
    VALUES ('sam', 1, '', 'Sam', 'seller', ''), ('bo', 1, '', 'Bo', 'buyer', '');
    INSERT INTO participant (id, version, writtenBy, transactionId, personId, role, isClient)
    VALUES ('1', 1, '', 'deal', 'sam', 'seller', 1), ('2', 1, '', 'deal', 'bo', 'buyer', 0)`)
  await migrate(db)
  expect(sqlite.prepare('SELECT otherPartyName FROM dealCard').pluck().all()).toEqual(['Bo'])
})
