import { skipToken, useQuery } from '@tanstack/react-query'
import { Image } from 'react-native'
import type { BrandPicture } from '@/components/ui'
import type { OpenWorkspace } from '@/services/openWorkspace'

const TRY_AGAIN_MS = 15_000

async function load({ files }: OpenWorkspace, fileKey: string): Promise<BrandPicture> {
  const uri = await files.uri(fileKey)
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, aspectRatio: width / height }), reject),
  )
}

/** It is kept apart from the workspace's reads, so that no write waits on a download. */
export function useBrandPicture(
  open: OpenWorkspace | undefined,
  fileKey: string | null,
): BrandPicture | undefined {
  return useQuery({
    queryKey: ['brandPicture', open?.key, fileKey],
    queryFn: open && fileKey ? () => load(open, fileKey) : skipToken,
    // A file that is removed and chosen again has a new address in a browser.
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && TRY_AGAIN_MS,
  }).data
}
