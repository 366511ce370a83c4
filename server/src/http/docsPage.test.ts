import {z} from 'zod';
import {serverForEachTest} from '../../test/harness';
import {docsPage} from './docsPage';

const server = serverForEachTest();

test('/docs shows every operation, links only to its own records, and loads nothing', async () => {
  const {body: page, headers} = await server.anonymous.get('/docs');
  for (const [path, methods] of Object.entries(server.app.swagger().paths)) {
    for (const method of Object.keys(methods)) {
      expect(page).toContain(`<code>${method.toUpperCase()} ${path}</code>`);
    }
  }
  for (const [, name] of page.matchAll(/href="#(\w+)"/g)) {
    expect(page).toContain(`id="${name}"`);
  }
  expect(page).not.toMatch(/<script|<link|src=|https?:/);
  expect(headers['content-security-policy']).toContain("default-src 'none'");
});

test('text in the document stays text', () => {
  const markup = '<i a="b">';
  const schema = z.toJSONSchema(
    z.object({[markup]: z.literal(markup).default(markup)}),
  );
  const page = docsPage({
    info: {title: markup, version: markup},
    paths: {
      [markup]: {get: {summary: markup, 'x-access': 'open', responses: {}}},
    },
    components: {schemas: {[markup]: schema}},
  });
  expect(page).not.toContain('<i a');
  expect(page).toContain('&#60;i a=&#34;b&#34;&#62;');
});
