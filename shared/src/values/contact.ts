import { tidyPasted } from './pasted'

const EXTENSION = /(?:ext(?:ension)?|x|#)\W*(\d{1,6})(?!\D*\d)/i
const EXIT_CODE = /^(?:0011|011|00)(?=\d{11})/
// The country code or trunk zero of each country that a workspace can be in.
const NATIONAL_PREFIX = /^(?:1(?=\d{10}$)|440?(?=\d{10}$)|610?(?=\d{9}$)|0)/

interface PhoneParts {
  plus: '+' | ''
  digits: string
  extension: string | undefined
}

export function phoneParts(phone: string): PhoneParts {
  const plus = /^\D*\+/.test(phone) ? '+' : ''
  // "+44 (0)20 …" shows a zero that is dialled only from inside the country.
  const written = plus ? phone.replace('(0)', '') : phone
  const extension = EXTENSION.exec(written)
  const digits = written.slice(0, extension?.index).replace(/\D/g, '')
  return { plus, digits, extension: extension?.[1] }
}

/** The same for each way of writing one number. Colleagues differ by their extensions. */
export function phoneKey(phone: string): string {
  const { digits, extension } = phoneParts(phone)
  const national = digits.replace(EXIT_CODE, '').replace(NATIONAL_PREFIX, '')
  return extension ? `${national}x${extension}` : national
}

export function emailKey(email: string): string {
  return email.toLowerCase()
}

/** The address alone, out of what a mail app copies: `Dana Lee <dana@example.com>`, `mailto:…`. */
export function bareEmail(typed: string): string {
  return tidyPasted(typed)
    .replace(/^[^<@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, '')
    .trim()
    .replace(/ ?@ ?/, '@')
}

/** A comma makes the phone pause before it dials the extension. */
export function callLink(phone: string): string {
  const { plus, digits, extension } = phoneParts(phone)
  return `tel:${plus}${digits}${extension ? `,${extension}` : ''}`
}

export function textLink(phone: string): string {
  const { plus, digits } = phoneParts(phone)
  return `sms:${plus}${digits}`
}

export function emailLink(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`
}
