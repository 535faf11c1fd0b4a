import type { Attachment } from '../records'

const MAX_ATTACHMENT_MEGABYTES = 50

/** Why a file of this size cannot be attached. Ask before reading it. */
export function attachmentSizeProblem(name: string, byteSize: number): string | undefined {
  if (byteSize === 0) return `"${name}" is empty.`
  return byteSize > MAX_ATTACHMENT_MEGABYTES * 1024 * 1024
    ? `"${name}" is too large. A file can be at most ${MAX_ATTACHMENT_MEGABYTES} MB.`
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
