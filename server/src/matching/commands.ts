import type { Command } from 'commander';
import type { CommandContext } from '../operator/commandContext.ts';

export function addMatchingCommands(_program: Command, _context: CommandContext): void {}
