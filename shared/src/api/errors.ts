/** The body of every answer from 400 up. */
export interface ErrorAnswer {
  /** Worded for the user. */
  message: string
  /** The field of the request that the message belongs beside. */
  field?: string
}
