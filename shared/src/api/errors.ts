/** The body of every answer from 400 up. */
export interface ErrorAnswer {
  /** Worded for the user. */
  message: string
  /** The field of the request that the message belongs beside. */
  field?: string
  /**
   * With a 403, says that an owner removed this member. Only then may a device clear its copy:
   * a server that was restored from a backup also refuses members whom it has never heard of.
   */
  isRemoved?: true
}
