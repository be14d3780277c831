import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { runOperator } from '../operator/support.ts';
import { createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const inputDirectory = await mkdtemp(join(tmpdir(), 'dupla-import-'));
afterAll(() => rm(inputDirectory, { recursive: true }));

const HEADER = 'source_id,name,city,country_code,lat,lon,court_count,indoor_court_count';
const HARBOUR_ROW = 'test:1,Pádel del Puerto,Melilla,ES,35.29,-2.94,2,1';
const PAMPA_ROW = 'test:2,La Pampa,Córdoba,AR,-31.42,-64.18,,';

async function importFile(content: string | Buffer, ...options: string[]) {
  const filePath = join(inputDirectory, 'clubs.csv');
  await writeFile(filePath, content);
  return runOperator(server, 'import-clubs', filePath, ...options);
}

const importRows = (rows: string[], ...options: string[]) => importFile([HEADER, ...rows].join('\n'), ...options);

async function getStoredClubs() {
  const { rows } = await server.pool.query(
    `SELECT id, name, time_zone AS "timeZone", is_partner AS "isPartner",
       ARRAY(SELECT concat_ws(' ', label, type) FROM courts WHERE club_id = clubs.id ORDER BY sort_index) AS courts
     FROM clubs ORDER BY source_id`,
  );
  return rows;
}

describe('import-clubs', () => {
  it('stores clubs with derived time zones and numbered courts', async () => {
    await importRows([HARBOUR_ROW, PAMPA_ROW]);

    expect(await getStoredClubs()).toMatchObject([
      { name: 'Pádel del Puerto', timeZone: 'Africa/Ceuta', courts: ['1 indoor', '2 outdoor'] },
      { name: 'La Pampa', timeZone: 'America/Argentina/Cordoba', courts: [] },
    ]);
  });

  it('prints what it added and updated', async () => {
    await importRows([PAMPA_ROW]);

    const { output } = await importRows([HARBOUR_ROW, 'test:2,La Pampa Club,Córdoba,AR,-31.42,-64.18,3,']);

    expect(output.split('\n')).toEqual([
      'added test:1: Pádel del Puerto, Melilla, ES (35.29, -2.94, Africa/Ceuta); new courts: 2 (1 indoor)',
      'updated test:2: La Pampa Club, Córdoba, AR (-31.42, -64.18, America/Argentina/Cordoba); changed: name; new courts: 3 (type unknown)',
      'Clubs: 1 added, 1 updated, 0 unchanged. Courts: 5 added.',
    ]);
  });

  it('changes nothing on a second run', async () => {
    await importRows([HARBOUR_ROW, PAMPA_ROW]);

    const { output } = await importRows([HARBOUR_ROW, PAMPA_ROW]);

    expect(output).toBe('Clubs: 0 added, 0 updated, 2 unchanged. Courts: 0 added.');
  });

  it("keeps an updated club's id, partner status and courts", async () => {
    await importRows([HARBOUR_ROW]);
    await server.pool.query('UPDATE clubs SET is_partner = true');
    const [storedClub] = await getStoredClubs();

    await importRows(['test:1,Puerto Indoor,Melilla,ES,35.29,-2.94,6,6']);

    expect(await getStoredClubs()).toEqual([{ ...storedClub, name: 'Puerto Indoor' }]);
  });

  it('moves the position of a player who is located by a moved club', async () => {
    await importRows([PAMPA_ROW]);
    await createTestUser(server, { clubIds: [(await getStoredClubs())[0].id] });

    await importRows(['test:2,La Pampa,Córdoba,AR,-31.5,-64.25,,']);

    expect((await server.pool.query('SELECT lat, lon FROM profiles')).rows).toEqual([{ lat: -31.5, lon: -64.25 }]);
  });

  it('reports the changes of a dry run and writes nothing', async () => {
    const { output } = await importRows([HARBOUR_ROW], '--dry-run');

    expect(output).toContain('Clubs: 1 added');
    expect(await getStoredClubs()).toEqual([]);
  });

  it('writes nothing when one row is invalid', async () => {
    const result = await importRows([HARBOUR_ROW, 'test:2,La Pampa,Córdoba,AR,south,-64.18,,']);

    expect(result).toMatchObject({ exitCode: 1, errorOutput: expect.stringContaining('line 3, column lat: "south"') });
    expect(await getStoredClubs()).toEqual([]);
  });

  it('reads a file with a byte-order mark', async () => {
    expect((await importFile(`\uFEFF${HEADER}\n${HARBOUR_ROW}`)).output).toContain('Clubs: 1 added');
  });

  it.each([
    ['is not valid UTF-8', Buffer.from(`${HEADER}\n${HARBOUR_ROW}`, 'latin1')],
    ['is larger than 20 MB', Buffer.alloc(20_000_001, '\n')],
  ])('refuses a file that %s', async (expectedMessage, content) => {
    expect(await importFile(content)).toMatchObject({
      exitCode: 1,
      errorOutput: expect.stringContaining(expectedMessage),
    });
  });
});
