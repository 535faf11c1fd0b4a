import type { ErrorAnswer } from '@deal-workspace/shared'
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify'
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod'
import type { Log } from './backend'

/** A refusal whose message is worded for the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly details: Omit<ErrorAnswer, 'message'> = {},
  ) {
    super(message)
  }
}

function asRefusal(error: FastifyError, request: FastifyRequest): HttpError | undefined {
  if (error instanceof HttpError) return error
  const { statusCode = 500 } = error
  const issue = hasZodFastifySchemaValidationErrors(error) ? error.validation[0] : undefined
  if (issue?.message)
    return new HttpError(400, issue.message, {
      field: issue.instancePath.split('/')[1] || undefined,
    })
  if (error.code === 'ECONNRESET' && request.raw.readableAborted)
    return new HttpError(400, 'The request was cut off.')
  if (statusCode === 413) return new HttpError(413, 'That is too large to send.')
  if (statusCode < 500) return new HttpError(statusCode, 'The server could not read that request.')
}

export function answerErrors(server: FastifyInstance, log: Log): void {
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = asRefusal(error, request)
    // The route's pattern is logged, since the address itself can hold a link's token.
    if (!refusal) log.error(`${request.method} ${request.routeOptions.url} failed.`, error)
    const answer: ErrorAnswer = refusal
      ? { message: refusal.message, ...refusal.details }
      : { message: 'Something went wrong on the server. Try again.' }
    return reply.code(refusal?.status ?? 500).send(answer)
  })
}
