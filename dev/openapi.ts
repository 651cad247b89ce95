// Describes the API as OpenAPI, from the schemas that the server checks with.

import { endpoints, errorReplySchema, type Endpoint } from '@spanlight/shared';
import { moderationEndpoints } from '@spanlight/shared/moderation';
import { z } from 'zod';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  const { $schema, ...described } = z.toJSONSchema(schema, {
    io,
    override({ jsonSchema: part }) {
      // Both only repeat what the format or the type already says.
      if (part.format) delete part.pattern;
      if (part.maximum === Number.MAX_SAFE_INTEGER) {
        delete part.minimum;
        delete part.maximum;
      }
    },
  });
  return described;
}

function content(schema: z.ZodType, io: 'input' | 'output'): object {
  return {
    content: { 'application/json': { schema: jsonSchema(schema, io) } },
  };
}

function parameters(place: 'path' | 'query', fields?: z.ZodObject): object[] {
  return Object.entries<z.ZodType>(fields?.shape ?? {}).map(
    ([name, field]) => ({
      name,
      in: place,
      required: place === 'path',
      schema: jsonSchema(field, 'output'),
    })
  );
}

function operation(operationId: string, endpoint: Endpoint): object {
  const { summary, access, params, query, body, reply } = endpoint;
  return {
    operationId,
    summary,
    tags: [access],
    security: access === 'anyone' ? [] : [{ session: [] }],
    parameters: [...parameters('path', params), ...parameters('query', query)],
    requestBody: body && { required: true, ...content(body, 'input') },
    responses: {
      [reply ? 200 : 204]: {
        description: 'Done',
        ...(reply && content(reply, 'output')),
      },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi(): object {
  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries({
    ...endpoints,
    ...moderationEndpoints,
  })) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method]: operation(name, endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Spanlight', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'Refused',
          ...content(errorReplySchema, 'output'),
        },
      },
    },
  };
}
