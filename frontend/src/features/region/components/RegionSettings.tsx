export function RegionSettings(): null {
  return null
}
