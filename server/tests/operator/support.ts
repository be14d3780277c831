import { vi } from 'vitest';
import { createProgram, runProgram } from '../../src/operator/program.ts';
import type { TestServer } from '../support/testServer.ts';

/** Runs an operator command on the test server's database and clock. */
export async function runOperator(server: TestServer, ...commandArguments: string[]) {
  const outputLines: string[] = [];
  const errorLines: string[] = [];
  vi.spyOn(console, 'log').mockImplementation((line) => outputLines.push(line));
  vi.spyOn(console, 'error').mockImplementation((line) => errorLines.push(line));
  const exitCode = await runProgram(createProgram(server.dependencies), commandArguments);
  return { exitCode, output: outputLines.join('\n'), errorOutput: errorLines.join('\n') };
}
