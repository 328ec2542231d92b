import { errorBody, paramNames, type Route } from '@haler/contract';
import * as z from 'zod';
import { isIdParam } from './register-handler';

const BINARY = { type: 'string', format: 'binary' };

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

const json = (schema: object) => ({ 'application/json': { schema } });

function parameters({ path, query }: Route) {
  const { properties = {}, required = [] } = query ? jsonSchema(query, 'input') : {};
  return [
    ...paramNames(path).map(name => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string', ...(isIdParam(name) && { format: 'uuid' }) },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function requestBody({ body, upload }: Route) {
  const fields = body && jsonSchema(body, 'input');
  if (!upload) return fields && { content: json(fields) };
  const schema = {
    type: 'object',
    properties: { ...fields?.properties, file: BINARY },
    required: [...(fields?.required ?? []), 'file'],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function success({ response }: Route) {
  if (response === 'none') return { 204: { description: 'Done' } };
  if (response === 'file')
    return { 200: { description: 'A file', content: { '*/*': { schema: BINARY } } } };
  return { 200: { description: 'Done', content: json(jsonSchema(response, 'output')) } };
}

export function describeApi(routes: Route[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      summary: route.summary,
      description: `Access: ${route.access}.${route.feature ? ` Plan feature: ${route.feature}.` : ''}`,
      security: route.access === 'public' ? [] : [{ session: [] }],
      parameters: parameters(route),
      requestBody: requestBody(route),
      responses: {
        ...success(route),
        default: { description: 'Refused', content: json({ $ref: '#/components/schemas/Error' }) },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Haler', version: '1' },
    paths,
    components: {
      schemas: { Error: jsonSchema(errorBody, 'output') },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  };
}
