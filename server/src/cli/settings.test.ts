import {readSettings} from './settings';

test('the defaults keep the server to this machine', () => {
  expect(readSettings({PORT: '', DATABASE_URL: ' '})).toEqual({
    HOST: '127.0.0.1',
    PORT: 4000,
    DATA_DIR: './data',
    TRUST_PROXY: [],
    REQUESTS_PER_MINUTE: 1200,
    WEB_APP: false,
    LOG_LEVEL: 'info',
  });
});

test.each([
  ['PORT', ' ٨٠٨٠ ', 8080],
  ['WEB_APP', 'TRUE', true],
  ['LOG_LEVEL', 'Warn', 'warn'],
  ['TRUST_PROXY', '10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
  ['TRUST_PROXY', 'true', ['loopback']],
  ['TRUST_PROXY', 'false', []],
])('%s=%j is understood', (name, typed, value) => {
  expect(readSettings({[name]: typed})[name]).toEqual(value);
});

test.each([
  ['PORT', '65536', 'PORT'],
  ['PORT', '80.5', 'PORT'],
  ['OPERATOR_KEY', 'a-short-secret', 'OPERATOR_KEY'],
  ['DATABASE_URL', 'mysql://user:secret@db/x', 'DATABASE_URL'],
  ['SMTP_URL', 'smtp://user:secret@mail.example.org', 'MAIL_FROM'],
  ['TRUST_PROXY', '2', 'TRUST_PROXY'],
  ['TRUST_PROXY', '10.0.0.0/33', 'TRUST_PROXY'],
  ['REQUESTS_PER_MINUTE', '0', 'REQUESTS_PER_MINUTE'],
  ['WEB_APP', 'perhaps', 'WEB_APP'],
])('%s=%s is refused, naming %s and no secret', (name, typed, named) => {
  expect(() => readSettings({[name]: typed})).toThrow(
    new RegExp(`^${named}: (?!.*secret)`),
  );
});
