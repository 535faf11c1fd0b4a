export function ProfileSettings(): null {
  return null
}
