import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Backend } from '../core/backend'

export type Router = FastifyPluginAsyncZod<{ backend: Backend }>
