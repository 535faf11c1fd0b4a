import { expect, test } from 'vitest'
import { serverAddressField } from './serverAddress'

test.each([
  ['deals.example.com', 'https://deals.example.com'],
  [' HTTPS://Deals.Example.com:443/sign-in?token=1 ', 'https://deals.example.com'],
  ['deals.example.com:8443/', 'https://deals.example.com:8443'],
  ['localhost:4310', 'http://localhost:4310'],
  ['192.168.1.20:4310', 'http://192.168.1.20:4310'],
  ['https://10.0.0.5', 'https://10.0.0.5'],
])('%j names %s', (typed, origin) => {
  expect(serverAddressField.parse(typed)).toBe(origin)
})

test.each([
  ['', /^Enter/],
  ['dana@example.com', /^Enter/],
  ['https://deals.example.com@other.example', /^Enter/],
  ['our server', /^Enter/],
  ['ftp://deals.example.com', /^Enter/],
  ['http://deals.example.com', /https/],
  ['http://10.0.0.5.example.com', /https/],
])('%j is refused', (typed, message) => {
  expect(serverAddressField.safeParse(typed).error?.issues).toEqual([
    expect.objectContaining({ message: expect.stringMatching(message) }),
  ])
})
