import type { Attachment } from '../records'

const MAX_ATTACHMENT_MEGABYTES = 50
const MAX_PHOTO_MEGABYTES = 100
const MAX_PHOTO_MEGAPIXELS = 250

/** Why a file of this size cannot be attached. Ask before reading it. */
export function attachmentSizeProblem(name: string, byteSize: number): string | undefined {
  if (byteSize === 0) return `"${name}" is empty.`
  return byteSize > MAX_ATTACHMENT_MEGABYTES * 1024 * 1024
    ? `"${name}" is too large. A file can be at most ${MAX_ATTACHMENT_MEGABYTES} MB.`
    : undefined
}

/** Why a photo is too large to decode. Ask before scaling it, which holds all its pixels. */
export function photoSizeProblem(
  name: string,
  byteSize: number,
  pixels: number,
): string | undefined {
  return byteSize > MAX_PHOTO_MEGABYTES * 1024 * 1024 || pixels > MAX_PHOTO_MEGAPIXELS * 1e6
    ? `${name} is too large. A photo can be at most ${MAX_PHOTO_MEGABYTES} MB and ${MAX_PHOTO_MEGAPIXELS} megapixels.`
    : undefined
}

/** The extension that a picked file is stored under. */
export function attachmentExtension(fileName: string): string {
  return /\.([a-z0-9]{1,8})$/.exec(fileName.trim().toLowerCase())?.[1] ?? 'bin'
}

/** Photos from the camera or the library are stored as upright JPEGs. */
export const PHOTO_EXTENSION = 'jpg'

const mimeTypes = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['pdf', 'application/pdf'],
])

function mimeTypeOf(fileKey: string): string {
  return mimeTypes.get(attachmentExtension(fileKey)) ?? 'application/octet-stream'
}

export function isPhoto({ fileKey }: Pick<Attachment, 'fileKey'>): boolean {
  return mimeTypeOf(fileKey).startsWith('image/')
}

/** The name and type that an attachment leaves the app under. */
export function outgoingAttachment({ name, fileKey }: Pick<Attachment, 'name' | 'fileKey'>): {
  name: string
  mimeType: string
} {
  const ending = `.${attachmentExtension(fileKey)}`
  return {
    name: name.toLowerCase().endsWith(ending) ? name : name + ending,
    mimeType: mimeTypeOf(fileKey),
  }
}
