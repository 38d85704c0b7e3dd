export interface Schema {
  type?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
}

export interface Field {
  name: string;
  in: 'path' | 'query' | 'body';
  required: boolean;
  schema: Schema;
}

export interface Operation {
  method: string;
  path: string;
  access: string;
  fields: Field[];
  upload?: boolean;
}

interface Documented {
  'x-access': string;
  parameters: Field[];
  requestBody?: { content: Record<string, { schema?: Schema }> };
}

const strings = (place: Field['in'], ...names: string[]): Field[] =>
  names.map((name) => ({ name, in: place, required: true, schema: { type: 'string' } }));

const outside = (method: string, path: string, ...fields: Field[][]): Operation => ({
  method,
  path,
  access: 'public',
  fields: fields.flat(),
});

const signInCalls = {
  signUp: ['email', 'password'],
  signInWithPassword: ['email', 'password'],
  lookup: ['idToken'],
  sendOobCode: ['requestType', 'email', 'idToken'],
  resetPassword: ['oobCode', 'newPassword'],
  update: ['oobCode'],
};

/** Sign-in and the pages, which the OpenAPI document leaves out. */
const undocumented = [
  ...Object.entries(signInCalls).map(([name, fields]) =>
    outside(
      'POST',
      `/identitytoolkit.googleapis.com/v1/accounts:${name}`,
      strings('body', ...fields),
    ),
  ),
  outside(
    'POST',
    '/securetoken.googleapis.com/v1/token',
    strings('body', 'grant_type', 'refresh_token'),
  ),
  ...['/account/reset-password', '/account/verify-email'].flatMap((path) => [
    outside('GET', path, strings('query', 'oobCode')),
    outside('POST', path, strings('query', 'oobCode'), strings('body', 'password')),
  ]),
  outside('GET', '/photos/{photoId}', strings('path', 'photoId'), strings('query', 'size')),
  outside('GET', '/plan/{planToken}', strings('path', 'planToken')),
  outside('GET', '/t/{id}', strings('path', 'id'), strings('query', 'open')),
  ...['/invite-art', '/app', '/console', '/legal', '/fonts', ''].map((folder) =>
    outside('GET', `${folder}/{file}`, strings('path', 'file')),
  ),
];

export async function listOperations(url: string): Promise<Operation[]> {
  const { paths } = (await (await fetch(`${url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, Documented>>;
  };
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters, requestBody, 'x-access': access }]) => {
      const { properties = {}, required = [] } =
        requestBody?.content['application/json']?.schema ?? {};
      const body = Object.entries(properties).map(([name, schema]): Field => ({
        name,
        in: 'body',
        required: required.includes(name),
        schema,
      }));
      const upload = 'image/*' in (requestBody?.content ?? {});
      return {
        method: method.toUpperCase(),
        path,
        access,
        fields: [...parameters, ...body],
        upload,
      };
    }),
  );
  return [...documented, ...undocumented];
}
