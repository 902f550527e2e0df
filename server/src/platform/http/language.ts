import type { Language } from '@aulario/contract';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function languageOf(request: FastifyRequest): Language {
  return new Negotiator(request).language(['en', 'es']) === 'es' ? 'es' : 'en';
}
