import { useOpenWorkspace, useRead } from '@/features/workspace'

/** An address that an image can load, once the file has been found. */
export function useFileUri(fileKey: string): ReturnType<typeof useRead<string>> {
  const { files } = useOpenWorkspace()
  // A file that is removed and attached again has a new address in a browser.
  return useRead({ key: ['fileUri', fileKey], reads: ['attachment'] }, () => files.uri(fileKey))
}
