import { expect, it } from 'vitest';
import { loadConfig } from '../src/config';
import { connectDatabase } from '../src/database/connection';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://chanjang@127.0.0.1/chanjang',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Chanjang <chanjang@example.com>',
  PUBLIC_URL: 'https://orders.example.com/',
  AUTH_SECRET: 'x'.repeat(32),
};

it('listens on loopback port 4000 and trusts a loopback proxy by default', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', port: 4000, trustProxy: ['loopback'] });
});

it('removes a trailing slash from PUBLIC_URL', () => {
  expect(loadConfig(ENVIRONMENT).publicUrl).toBe('https://orders.example.com');
});

it.each([
  ['', undefined],
  ['none', []],
  ['Kim@Example.com, @sodam.example', ['kim@example.com', '@sodam.example']],
])('parses STORE_CREATORS "%s" as %j', (value, expectedCreators) => {
  expect(loadConfig({ ...ENVIRONMENT, STORE_CREATORS: value }).storeCreators).toEqual(expectedCreators);
});

it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name}: required but not set`);
});

it.each([
  ['AUTH_SECRET', 'short'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'orders.example.com'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['STORE_CREATORS', 'example.com'],
  ['TRUST_PROXY', 'true'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it('names DATABASE_URL in one line when the database is unreachable', async () => {
  await expect(connectDatabase('postgres://chanjang@/chanjang?host=/nonexistent')).rejects.toThrow(
    /^Cannot connect to PostgreSQL \(.+\)\. Check DATABASE_URL\.$/,
  );
});
