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

/** Runs `work`, and returns its result or the refusal that stopped it. */
export function refusalOf<Result>(work: () => Result): Result | Refusal {
  try {
    return work()
  } catch (error) {
    if (error instanceof Refusal) return error
    throw error
  }
}
