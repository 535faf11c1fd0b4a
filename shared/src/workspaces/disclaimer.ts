export const shortDisclaimer =
  'Deal Workspace organizes your records. It is not legal advice, does not replace approved contracts or disclosures, and is not an e-signature service.'

export const fullDisclaimer: readonly string[] = [
  shortDisclaimer,
  'You remain responsible for using licensed forms, for brokerage approval, for professional review, and for the accuracy of your records. Check each date against the contract.',
  'Signature routing only records status. The app sends no signing requests.',
  'Using the app on this device needs no account. Features may vary by device and configuration.',
]
