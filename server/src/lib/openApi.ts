import { api, errorSchema, idField, problems, type Endpoint } from '@pondok/core';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { packageVersion } from '../paths';

const PATH_PARAMETER = /:(\w+)/g;
const FILE = { type: 'string', format: 'binary' } as const;

function json(schema: z.ZodType): ZodOpenApiContentObject {
  return { 'application/json': { schema } };
}

function requestContentOf({ body, upload }: Endpoint): ZodOpenApiContentObject | undefined {
  if (!upload) return body && json(body);
  return {
    'multipart/form-data': {
      schema: { type: 'object', properties: { file: FILE }, required: ['file'] },
    },
  };
}

function successesOf({ reply, download, creates, body }: Endpoint): ZodOpenApiResponsesObject {
  if (download)
    return { 200: { description: 'A file', content: { [download]: { schema: FILE } } } };
  if (!reply) return { 204: { description: 'Done' } };
  const content = json(reply);
  if (!creates) return { 200: { description: 'OK', content } };
  const repeated = {
    200: { description: 'Nothing new was stored, as for a repeated id', content },
  };
  return { 201: { description: 'Created', content }, ...(body && repeated) };
}

function operationOf(operationId: string, endpoint: Endpoint): ZodOpenApiOperationObject {
  const { path, summary, roles, query } = endpoint;
  const parameters = [...path.matchAll(PATH_PARAMETER)].map(([, name]) => [name, idField]);
  const content = requestContentOf(endpoint);
  return {
    operationId,
    summary,
    tags: [path.split('/')[1]!],
    description: roles === 'public' ? 'Needs no session.' : `Roles: ${roles.join(', ')}.`,
    security: roles === 'public' ? [] : [{ session: [] }],
    requestParams: {
      path: z.object(Object.fromEntries(parameters)),
      ...(query && { query: query as z.ZodObject }),
    },
    requestBody: content && { required: true, content },
    responses: { ...successesOf(endpoint), default: { $ref: '#/components/responses/Refusal' } },
  };
}

function problemTable(): string {
  const rows = Object.entries(problems)
    .map(([code, [status, message]]) => `| ${status} | \`${code}\` | ${message} |`)
    .sort();
  return ['| Status | Code | Message |', '| --- | --- | --- |', ...rows].join('\n');
}

export function describeApi(): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(api)) {
    const path = endpoint.path.replace(PATH_PARAMETER, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationOf(name, endpoint) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Pondok',
      version: packageVersion(),
      description: `A refusal carries one of these codes.\n\n${problemTable()}`,
    },
    paths,
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer', description: 'The token from /auth/login' },
      },
      responses: { Refusal: { description: 'A refusal or a fault', content: json(errorSchema) } },
    },
  });
}
