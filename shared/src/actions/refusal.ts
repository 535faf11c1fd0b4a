/** Why an action was not taken, worded for the user. */
export class Refusal extends Error {
  constructor(
    message: string,
    /** The input field that the message belongs beside. */
    readonly field?: string,
  ) {
    super(message)
  }
}

export function refuse(message: string, field?: string): never {
  throw new Refusal(message, field)
}
