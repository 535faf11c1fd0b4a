export const brandingColumns: string[] = [
  'primaryColor',
  'accentColor',
  'logoKey',
  'backgroundKey',
].map((column) => `ALTER TABLE workspace ADD COLUMN ${column} TEXT`)
