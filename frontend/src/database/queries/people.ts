import {
  dealFrom,
  emailKey,
  linkFields,
  personDealOf,
  personDealSources,
  phoneKey,
  RecordIndex,
  type Person,
  type PersonDeal,
  type PersonRole,
} from '@deal-workspace/shared'
import { sql } from 'kysely'
import { loadSnapshot } from '../loadSnapshot'
import { fromRow } from '../rows'
import type { Database } from '../schema'
import { matchesSearch } from './search'

const MOST_MATCHES = 5
const PHONE_SEARCH = /^[\s+().-]*\d[\d\s+().-]*$/

export interface PeopleFilter {
  search: string
  role: PersonRole | null
}

export async function listPeople(
  db: Database,
  { search, role }: PeopleFilter,
  limit: number,
): Promise<Person[]> {
  const typedNumber = PHONE_SEARCH.test(search) && phoneKey(search)
  const matching = db
    .selectFrom('person')
    .selectAll()
    .where(({ or }) =>
      or([matchesSearch(search), ...(typedNumber ? [matchesSearch(typedNumber)] : [])]),
    )
  const rows = await (role ? matching.where('role', '=', role) : matching)
    .orderBy('searchText')
    .limit(limit)
    .execute()
  return rows.map((row) => fromRow('person', row))
}

export async function listRolesInUse(db: Database): Promise<PersonRole[]> {
  const rows = await db.selectFrom('person').select('role').distinct().execute()
  return rows.map(({ role }) => role)
}

export async function findPerson(db: Database, id: string): Promise<Person | null> {
  const row = await db.selectFrom('person').selectAll().where('id', '=', id).executeTakeFirst()
  return row ? fromRow('person', row) : null
}

/** The people who have this email or this phone, however either was typed. */
export async function findByContact(
  db: Database,
  { email, phone }: Pick<Person, 'email' | 'phone'>,
): Promise<Person[]> {
  const rows = await db
    .selectFrom('person')
    .selectAll()
    .where((where) =>
      where.or([
        ...(email ? [where('emailKey', '=', emailKey(email))] : []),
        ...(phone ? [where('phoneKey', '=', phoneKey(phone))] : []),
      ]),
    )
    .limit(MOST_MATCHES)
    .execute()
  return rows.map((row) => fromRow('person', row))
}

/** The deals that name a person, the most urgent first. */
export async function listPersonDeals(
  db: Database,
  personId: string,
  limit: number,
): Promise<PersonDeal[]> {
  const linked = linkFields
    .filter(({ to }) => to === 'person')
    .map(
      ({ from, field }) =>
        sql`SELECT transactionId FROM ${sql.table(from)} WHERE ${sql.ref(field)} = ${personId}`,
    )
  const cards = await db
    .selectFrom('dealCard')
    .select('transactionId')
    .where('transactionId', 'in', sql<string>`(${sql.join(linked, sql` UNION `)})`)
    .orderBy('urgency')
    .orderBy('updatedAt', 'desc')
    .limit(limit)
    .execute()
  const transactionIds = cards.map(({ transactionId }) => transactionId)
  const { records } = await loadSnapshot(db, { transactionIds }, personDealSources)
  const index = new RecordIndex(records)
  return transactionIds
    .flatMap((id) => dealFrom(index.recordsOf(id)) ?? [])
    .map((deal) => personDealOf(deal, personId))
}
