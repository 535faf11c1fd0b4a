import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'

/** One of OWASP's scrypt settings. It takes 32 MB a hash. */
const COST = [2 ** 15, 8, 3]
const KEY_BYTES = 32

function deriveKey(password: string, salt: string, [N, r, p]: number[]): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose an accented letter.
    scrypt(
      password.normalize('NFKC'),
      salt,
      KEY_BYTES,
      { N, r, p, maxmem: 2 ** 28 },
      (error, key) => (error ? reject(error) : resolve(key)),
    )
  })
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex')
  const key = await deriveKey(password, salt, COST)
  return ['scrypt', salt, key.toString('hex'), ...COST].join('$')
}

/** Takes as long with no stored hash, so that timing does not show who has an account. */
export async function isRightPassword(password: string, stored: string | null): Promise<boolean> {
  const [, salt = '', expected = '', ...cost] = stored?.split('$') ?? []
  const key = await deriveKey(password, salt, stored ? cost.map(Number) : COST)
  return stored !== null && timingSafeEqual(key, Buffer.from(expected, 'hex'))
}
