import { errorReply, type Endpoint } from '@sdt/core';
import * as z from 'zod';

const schemaOf = (schema: z.ZodType, io: 'input' | 'output') => {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
};

const json = (schema: object) => ({ 'application/json': { schema } });

function parametersOf(schema: z.ZodType | undefined, place: 'path' | 'query') {
  const { properties = {}, required = [] } = schema ? schemaOf(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function operationOf({
  summary,
  access,
  params,
  query,
  body,
  upload,
  reply,
  file,
  creates,
}: Endpoint) {
  const sent = upload ? { 'image/*': {} } : body && json(schemaOf(body, 'input'));
  const answered = file ? { [file]: {} } : reply && json(schemaOf(reply, 'output'));
  return {
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ idToken: [] }],
    parameters: [...parametersOf(params, 'path'), ...parametersOf(query, 'query')],
    requestBody: sent && { required: true, content: sent },
    responses: {
      [answered ? (creates ? 201 : 200) : 204]: { description: 'Done', content: answered },
      default: { description: 'Refused', content: json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument(endpoints: Endpoint[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[endpoint.method.toLowerCase()] = operationOf(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Social Dining Table', version: '1' },
    paths,
    components: {
      schemas: { Error: schemaOf(errorReply, 'output') },
      securitySchemes: { idToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  };
}
