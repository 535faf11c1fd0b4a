export function discardPicked(uri: string): void {
  URL.revokeObjectURL(uri)
}
