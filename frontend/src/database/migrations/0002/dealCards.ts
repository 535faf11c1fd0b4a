export const dealCardColumns: string[] = [
  'ALTER TABLE dealCard ADD COLUMN otherPartyName TEXT',
  `UPDATE dealCard SET otherPartyName = (
    SELECT person.name FROM participant JOIN person ON person.id = participant.personId
    WHERE participant.transactionId = dealCard.transactionId
      AND participant.role = IIF(dealCard.side = 'buyer', 'seller', 'buyer')
    ORDER BY participant.rowid LIMIT 1
  )`,
]
