import type {Access} from './access';

/** The parts of the OpenAPI document that the page shows. */
interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  const?: unknown;
  enum?: unknown[];
  default?: unknown;
  maxLength?: number;
  items?: Schema;
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
}

type Content = {content?: {'application/json'?: {schema: Schema}}};

interface Operation {
  summary?: string;
  'x-access': Access;
  parameters?: {name: string; in: string; required?: boolean; schema: Schema}[];
  requestBody?: Content;
  responses: Record<string, Content>;
}

export interface ApiDocument {
  info: {title: string; version: string};
  paths: Record<string, Record<string, Operation>>;
  components: {schemas: Record<string, Schema>};
}

const CALLERS: Record<Access, string> = {
  open: 'no token',
  anySession: "a doctor's access token, even before the first password change",
  provider: "a doctor's access token",
  booking: 'any platform key',
  staff: 'a staff or operator key',
  operator: 'the operator key',
};

const STYLE = `
:root {color-scheme: light dark}
body {font: 1rem/1.5 system-ui, sans-serif; max-width: 60rem; margin: auto; padding: 1rem}
details {border-top: 1px solid #8884; padding: .6rem 0}
summary {cursor: pointer}
summary code {font-weight: 600; margin-right: .5rem}
th, td {text-align: left; vertical-align: top; padding: .1rem 1rem .1rem 0; overflow-wrap: anywhere}
th {font: .9rem/1.7 ui-monospace, monospace; white-space: nowrap}
caption {text-align: left; font-weight: 600; margin-top: .6rem}`;

function escaped(text: unknown): string {
  return String(text ?? '').replace(/[&<>"']/g, c => `&#${c.charCodeAt(0)};`);
}

function typeOf(schema: Schema): string {
  const options = schema.anyOf ?? schema.oneOf;
  const values = 'const' in schema ? [schema.const] : schema.enum;
  if (schema.$ref) {
    const name = escaped(schema.$ref.split('/').at(-1));
    return `<a href="#${name}">${name}</a>`;
  }
  if (options || values) {
    const quoted = values?.map(value => escaped(JSON.stringify(value)));
    return (options?.map(typeOf) ?? quoted ?? []).join(' or ');
  }
  if (schema.items) {
    return `list of ${typeOf(schema.items)}`;
  }
  if (schema.properties) {
    const fields = Object.entries(schema.properties);
    return `{${fields.map(([name, field]) => `${escaped(name)}: ${typeOf(field)}`).join(', ')}}`;
  }
  const limit = schema.maxLength ? ` up to ${schema.maxLength} characters` : '';
  const types = [schema.format ?? schema.type ?? 'anything'].flat();
  return escaped(types.join(' or ') + limit);
}

function fieldTable(caption: string, schema?: Schema): string {
  if (!schema?.properties) {
    return schema ? `<p><b>${caption}</b> ${typeOf(schema)}</p>` : '';
  }
  const rows = Object.entries(schema.properties).map(([name, field]) => {
    const optional = schema.required?.includes(name) ? '' : ', optional';
    const note =
      'default' in field
        ? `, by default ${JSON.stringify(field.default)}`
        : optional;
    return `<tr><th scope="row">${escaped(name)}</th><td>${typeOf(field)}${escaped(note)}</td></tr>`;
  });
  return rows.length > 0
    ? `<table><caption>${caption}</caption>${rows.join('')}</table>`
    : '';
}

function routeEntry(method: string, path: string, operation: Operation) {
  const json = (part?: Content) => part?.content?.['application/json']?.schema;
  const query = operation.parameters?.filter(one => one.in === 'query') ?? [];
  const replies = Object.entries(operation.responses)
    .filter(([status]) => status !== 'default')
    .map(([status, reply]) =>
      fieldTable(`Reply ${escaped(status)}`, json(reply)),
    );
  return `<details>
<summary><code>${escaped(`${method.toUpperCase()} ${path}`)}</code> ${escaped(operation.summary)}</summary>
<p>Needs ${CALLERS[operation['x-access']]}.</p>
${fieldTable('Query', {
  properties: Object.fromEntries(query.map(one => [one.name, one.schema])),
  required: query.filter(one => one.required).map(one => one.name),
})}${fieldTable('Body', json(operation.requestBody))}${replies.join('')}
</details>`;
}

/** The OpenAPI document as one page, with no script and nothing to fetch. */
export function docsPage({info, paths, components}: ApiDocument): string {
  const routes = (platform: boolean) =>
    Object.entries(paths)
      .filter(([path]) => path.startsWith('/platform/') === platform)
      .flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, operation]) =>
          routeEntry(method, path, operation),
        ),
      )
      .join('\n');
  const records = Object.entries(components.schemas)
    .filter(([name]) => !name.endsWith('Input'))
    .map(
      ([name, schema]) =>
        `<h3 id="${escaped(name)}">${escaped(name)}</h3>${fieldTable('', schema)}`,
    );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(info.title)} API</title>
<style>${STYLE}</style>
<main>
<h1>${escaped(info.title)} API ${escaped(info.version)}</h1>
<p>Send JSON, and a token or key as <code>Authorization: Bearer …</code>. Any refusal is an
<a href="#Error">Error</a>. Programs can read <a href="openapi.json">openapi.json</a>.</p>
<h2>For doctors</h2>${routes(false)}
<h2>For the platform</h2>${routes(true)}
<h2>Records</h2>${records.join('\n')}
</main>
</html>`;
}
