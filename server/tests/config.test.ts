import { describe, expect, it, vi } from 'vitest';
import { loadConfig, serverConfigSchema } from '../src/config.ts';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://dupla@localhost/dupla',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Dupla <hello@example.com>',
  SESSION_SECRET: 's'.repeat(32),
  PORT: undefined,
};

function stubEnvironment(overrides = {}) {
  for (const [name, value] of Object.entries({ ...VALID_ENVIRONMENT, ...overrides })) vi.stubEnv(name, value);
}

describe('loadConfig', () => {
  it('applies the defaults to a valid environment', () => {
    stubEnvironment();

    expect(loadConfig(serverConfigSchema)).toMatchObject({ PORT: 4000, TRUSTED_PROXY_COUNT: 0 });
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/dupla'],
    ['SMTP_URL', 'localhost'],
    ['MAIL_FROM', undefined],
    ['SESSION_SECRET', 'short'],
    ['PORT', 'eighty'],
  ])('exits with a message that names %s when it is %j', (name, value) => {
    stubEnvironment({ [name]: value });
    const logError = vi.spyOn(console, 'error').mockImplementation(() => {});

    // Vitest turns process.exit into an exception.
    expect(() => loadConfig(serverConfigSchema)).toThrow('process.exit');
    expect(logError.mock.calls).toEqual([[expect.stringContaining(name)]]);
  });
});
