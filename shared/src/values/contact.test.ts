import { expect, test } from 'vitest'
import { bareEmail, callLink, emailKey, emailLink, phoneKey, textLink } from './contact'

test.each([
  [
    '512-555-0100',
    '(512) 555 0100',
    '+1 512.555.0100',
    '1-512-555-0100 (cell)',
    '011 1 512 555 0100',
  ],
  ['020 7946 0958', '+44 20 7946 0958', '+44 (0)20 7946 0958', '0044 20 7946 0958'],
  ['0113 496 0000', '+44 113 496 0000'],
  ['0491 570 156', '+61 491 570 156', '61491570156'],
  ['512-555-0100 x12', '(512) 555-0100, Ext. 12'],
])('%s is one number however it is written', (first, ...others) => {
  expect(others.map(phoneKey)).toEqual(others.map(() => phoneKey(first)))
})

test('another area code or extension is another number', () => {
  const numbers = ['512-555-0100', '737-555-0100', '512-555-0100 x12', '512-555-0100 x13']
  expect(new Set(numbers.map(phoneKey)).size).toBe(4)
})

test.each([
  'Dana@Example.com',
  'Dana Lee <dana@example.com>;',
  'mailto:dana@example.com',
  'dana @ example.com.',
])('%j is the same email', (typed) => expect(emailKey(bareEmail(typed))).toBe('dana@example.com'))

test('links hold the number or address and nothing else', () => {
  expect(callLink('+44 (0)20 7946 0958 ext 4')).toBe('tel:+442079460958,4')
  expect(textLink('(512) 555-0100 x12')).toBe('sms:5125550100')
  expect(emailLink('r&d?cc=x@example.com')).toBe('mailto:r%26d%3Fcc%3Dx@example.com')
})
