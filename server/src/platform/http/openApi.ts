import { isDownload, problem, type Route } from '@aulario/contract';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

const binary = z.string().meta({ format: 'binary' });

function describeBody({ body, upload }: Route): FastifySchema | undefined {
  if (!upload) {
    return body && { body };
  }
  const fields = body instanceof z.ZodObject ? body.shape : {};
  return {
    consumes: ['multipart/form-data'],
    body: z.object({ ...fields, [upload.field]: binary }),
  };
}

function describeReply(route: Route): object {
  const { mediaType, response = z.undefined() } = route;
  if (isDownload(route)) {
    return { content: { '*/*': { schema: binary } } };
  }
  return mediaType
    ? { content: { [mediaType]: { schema: response } } }
    : response;
}

export function describeRoute(
  area: string,
  route: Route,
  status: number,
): FastifySchema {
  return {
    tags: [area],
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    ...(Array.isArray(route.access) && {
      description: `Roles: ${route.access.join(', ')}`,
    }),
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...describeBody(route),
    response: {
      [status]: describeReply(route),
      default: { content: { 'application/problem+json': { schema: problem } } },
    },
  };
}
