import { Command, CommanderError } from 'commander';
import { addImportCommand } from '../club-import/command.ts';
import { addMatchingCommands } from '../matching/commands.ts';
import { addClubCommands } from './clubCommands.ts';
import type { CommandContext } from './commandContext.ts';
import { escapeText } from './output.ts';
import { addSafetyCommands } from './safetyCommands.ts';

const EXIT_CODES = { success: 0, failure: 1, usage: 2 };

export function createProgram(context: CommandContext): Command {
  const program = new Command('npm run operator --')
    .description('Operate Dupla on the database at DATABASE_URL')
    .addHelpText('after', '\nExit codes: 0 success, 1 failure, 2 invalid usage')
    .showHelpAfterError()
    .exitOverride();
  addClubCommands(program.commandsGroup('Clubs:'), context);
  addImportCommand(program, context);
  addSafetyCommands(program.commandsGroup('Safety:'), context);
  addMatchingCommands(program.commandsGroup('Matching:'), context);
  return program;
}

/** An AggregateError, such as a refused connection to each address of a host, is described by its parts. */
function getErrorMessages(error: Error): string[] {
  if (!(error instanceof AggregateError)) return [error.message];
  return [...error.errors.flatMap(getErrorMessages), error.message].filter((message) => message !== '');
}

/** Runs one command and returns the exit code. */
export async function runProgram(program: Command, commandArguments: string[]): Promise<number> {
  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return EXIT_CODES.success;
  } catch (error) {
    // Commander has already printed its help or its usage error.
    if (error instanceof CommanderError) return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usage;
    for (const message of getErrorMessages(error as Error)) console.error(`error: ${escapeText(message)}`);
    return EXIT_CODES.failure;
  }
}
