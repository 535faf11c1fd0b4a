import 'core-js/actual/array-buffer/transfer-to-fixed-length'
// One by one, since the whole set includes `iterator.zip`, which Metro takes for an asset.
import 'core-js/es/iterator/every'
import 'core-js/es/iterator/filter'
import 'core-js/es/iterator/find'
import 'core-js/es/iterator/flat-map'
import 'core-js/es/iterator/for-each'
import 'core-js/es/iterator/map'
import 'core-js/es/iterator/reduce'
import 'core-js/es/iterator/some'
import 'core-js/es/iterator/to-array'
import 'core-js/actual/set/intersection'
import 'core-js/actual/url/parse'

// Expo's structuredClone throws on the null options that pdf.js passes, and the read then hangs.
const clone = globalThis.structuredClone
globalThis.structuredClone = (value, options) => clone(value, options ?? undefined)

// Expo's TextDecoder has only UTF-8 and core-js has none, but PDF forms keep their values in UTF-16.
function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  return Array.from({ length: bytes.length >> 1 }, (_, index) =>
    String.fromCharCode(view.getUint16(index * 2, isLittleEndian)),
  )
    .join('')
    .replace(/^\ufeff/, '')
}

globalThis.TextDecoder = new Proxy(globalThis.TextDecoder, {
  construct: (Decoder, [label, options]) =>
    label === 'utf-16be' || label === 'utf-16le'
      ? { decode: (bytes: Uint8Array) => decodeUtf16(bytes, label === 'utf-16le') }
      : new Decoder(label, options),
})
