export function defaultServer(): string {
  return window.location.origin
}
