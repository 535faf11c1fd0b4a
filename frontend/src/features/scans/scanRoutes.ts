export const scanRoutes = {
  scan: (transactionId: string): string => `/deals/${transactionId}/scan`,
  review: (transactionId: string, documentId: string, page: number): string =>
    `/deals/${transactionId}/review/${documentId}?page=${page}`,
  reviewOfScan: (transactionId: string, documentId: string): string =>
    `/deals/${transactionId}/review/${documentId}?from=scan`,
}
