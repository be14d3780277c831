import type { Command } from 'commander';
import type { CommandContext } from '../operator/commandContext.ts';
import { printLine } from '../operator/output.ts';
import { parseClubFile } from './clubFile.ts';
import { type ClubChange, importClubs } from './importClubs.ts';
import { readTextFile } from './textFile.ts';

function describeChange({ kind, club, changedFields, newCourtTypes }: ClubChange): string {
  const indoorCount = newCourtTypes.filter((type) => type === 'indoor').length;
  const indoorText = newCourtTypes.includes(null) ? 'type unknown' : `${indoorCount} indoor`;
  const details = [
    `${club.name}, ${club.city}, ${club.countryCode} (${club.lat}, ${club.lon}, ${club.timeZone})`,
    changedFields.length > 0 && `changed: ${changedFields.join(', ')}`,
    newCourtTypes.length > 0 && `new courts: ${newCourtTypes.length} (${indoorText})`,
  ];
  return `${kind} ${club.sourceId}: ${details.filter(Boolean).join('; ')}`;
}

function describeTotals(changes: ClubChange[], clubCount: number): string {
  const addedCount = changes.filter(({ kind }) => kind === 'added').length;
  const courtCount = changes.reduce((sum, { newCourtTypes }) => sum + newCourtTypes.length, 0);
  return `Clubs: ${addedCount} added, ${changes.length - addedCount} updated, ${clubCount - changes.length} unchanged. Courts: ${courtCount} added.`;
}

export function addImportCommand(program: Command, { pool }: CommandContext): void {
  program
    .command('import-clubs')
    .description('add or update clubs from a CSV file, all or nothing')
    .argument('<file.csv>', 'UTF-8; source_id, name, city, country_code, lat, lon, court_count[, indoor_court_count]')
    .option('--dry-run', 'print the changes without writing them', false)
    .action(async (filePath: string, { dryRun }: { dryRun: boolean }) => {
      const { clubs, ignoredColumns } = parseClubFile(await readTextFile(filePath));
      const changes = await importClubs(pool, clubs, { isDryRun: dryRun });
      for (const change of changes) printLine(describeChange(change));
      if (ignoredColumns.length > 0) printLine(`Ignored columns: ${ignoredColumns.join(', ')}`);
      printLine(describeTotals(changes, clubs.length));
      if (dryRun) printLine('Dry run: nothing was written.');
    });
}
