export type Parsed<Value> = { ok: true; value: Value } | { ok: false; message: string }

export function understood<Value>(value: Value): Parsed<Value> {
  return { ok: true, value }
}

export function unclear(message: string): Parsed<never> {
  return { ok: false, message }
}
