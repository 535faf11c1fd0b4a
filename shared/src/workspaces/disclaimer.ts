export const shortDisclaimer =
  'Deal Workspace organizes your records. It is not legal advice, does not replace approved contracts or disclosures, and is not an e-signature service.'
