import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readServerConfig } from './serverConfig';

test('defaults to plain HTTP on loopback', () => {
  assert.deepEqual(readServerConfig({}), { port: 8090, host: '127.0.0.1', publicUrl: undefined });
});

const INVALID_ENVIRONMENTS: [string, Record<string, string>, RegExp][] = [
  ['plain HTTP beyond loopback', { HOST: '0.0.0.0' }, /Without TLS_CERT and TLS_KEY/],
  ['a certificate without its key', { TLS_CERT: 'cert.pem' }, /both TLS_CERT and TLS_KEY/],
  ['a port that is not a number', { PORT: 'eighty' }, /PORT/],
  ['a relative public address', { PUBLIC_URL: '/store' }, /PUBLIC_URL must be an absolute/],
];

for (const [description, environment, expectedMessage] of INVALID_ENVIRONMENTS) {
  test(`refuses ${description}`, () => {
    assert.throws(() => readServerConfig(environment), expectedMessage);
  });
}
