import { spawnSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';

function runCli(...commandArguments: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...commandArguments], {
    env: { ...process.env, DATABASE_URL: undefined },
    encoding: 'utf8',
  });
}

describe('the operator process without DATABASE_URL', () => {
  it('prints help and exits with 0', () => {
    expect(runCli('--help')).toMatchObject({ status: 0, stdout: expect.stringContaining('import-clubs') });
  });

  it('exits with 2 and names a malformed argument', () => {
    expect(runCli('reject-request', '42')).toMatchObject({ status: 2, stderr: expect.stringContaining('request-id') });
  });

  it('exits with 1 and names the missing variable', () => {
    expect(runCli('list-requests')).toMatchObject({ status: 1, stderr: expect.stringContaining('DATABASE_URL') });
  });
});
