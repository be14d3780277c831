import { describe, expect, it } from 'vitest';
import { parseClubFile } from '../../src/club-import/clubFile.ts';

const HEADER = 'source_id,name,city,country_code,lat,lon,court_count';
const ROW = 'test:1,"Pádel ""Sol"", Norte",Madrid,ES,40.45,-3.69,2';
const EXPECTED_CLUB = {
  sourceId: 'test:1',
  name: 'Pádel "Sol", Norte',
  city: 'Madrid',
  countryCode: 'ES',
  lat: 40.45,
  lon: -3.69,
  timeZone: 'Europe/Madrid',
  courtTypes: [null, null],
};

function getErrorMessages(text: string): string[] {
  try {
    parseClubFile(text);
  } catch (error) {
    return (error.errors ?? [error]).map(({ message }) => message);
  }
  return [];
}

describe('a file saved from a spreadsheet', () => {
  it.each([
    ['no changes', `${HEADER}\n${ROW}\n`],
    ['CRLF line ends', `${HEADER}\r\n${ROW}\r\n`],
    ['CR line ends', `${HEADER}\r${ROW}`],
    [
      'semicolons and decimal commas',
      `${HEADER.replaceAll(',', ';')}\ntest:1;"Pádel ""Sol"", Norte";Madrid;ES;40,45;-3,69;2,0`,
    ],
    ['tabs', `${HEADER.replaceAll(',', '\t')}\ntest:1\t"Pádel ""Sol"", Norte"\tMadrid\tES\t40.45\t-3.69\t2`],
    ['quoted decimal commas', `${HEADER}\n${ROW.replace('40.45,-3.69', '"40,45","−3,69"')}`],
    ['header case and spaces', `"Source ID", Name ,CITY,Country Code,Lat,Lon,courtCount\n${ROW}`],
    ['exponents', `${HEADER}\n${ROW.replace('40.45,-3.69', '4.045E+01,-369e-2')}`],
    ['blank rows', `\n${HEADER}\n\n,,,,,,\n${ROW}\n \n`],
    ['a title row', `Clubs; "spring" list,,,,,,\n\n${HEADER}\n${ROW}`],
    [
      'reordered columns',
      'city,name,court_count,lon,lat,country_code,source_id\nMadrid,"Pádel ""Sol"", Norte",2,-3.69,40.45,ES,test:1',
    ],
    ['an empty last column', `${HEADER},\n${ROW},`],
    [
      'padded, lower-case and decomposed values',
      `${HEADER}\n test:1 ,"Pa\u0301del  ""Sol"", Norte ", Madrid , es , 40.45 , -3.69 , 2 `,
    ],
  ])('with %s gives the same club', (_variant, text) => {
    expect(parseClubFile(text)).toEqual({ clubs: [EXPECTED_CLUB], ignoredColumns: [] });
  });

  it('names the columns that it ignores', () => {
    expect(parseClubFile(`${HEADER},indoor_courts\n${ROW},1`).ignoredColumns).toEqual(['indoor_courts']);
  });
});

describe('courts', () => {
  it.each([
    ['3,1', ['indoor', 'outdoor', 'outdoor']],
    ['2,0', ['outdoor', 'outdoor']],
    ['2,', [null, null]],
    [',2', ['indoor', 'indoor']],
    [',', []],
  ])('reads the counts %s as %j', (counts, expectedTypes) => {
    const { clubs } = parseClubFile(`${HEADER},indoor_court_count\ntest:1,Norte,Madrid,ES,40.45,-3.69,${counts}`);

    expect(clubs[0].courtTypes).toEqual(expectedTypes);
  });
});

describe('an invalid row', () => {
  it.each([
    [',Sur,Madrid,ES,40.4,-3.7,2,', 'line 5, column source_id: ""'],
    ['test:1,Sur,Madrid,ES,40.4,-3.7,2,', 'line 5, column source_id: "test:1" is also on line 3'],
    ['1.36414E+10,Sur,Madrid,ES,40.4,-3.7,2,', 'line 5, column source_id: "1.36414E+10": a spreadsheet rounded'],
    ['test:2,,Madrid,ES,40.4,-3.7,2,', 'line 5, column name: ""'],
    ['test:2,Sur,Madrid,Spain,40.4,-3.7,2,', 'line 5, column country_code: "Spain"'],
    ['test:2,Sur,Madrid,ES,,-3.7,2,', 'line 5, column lat: ""'],
    ['test:2,Sur,Madrid,ES,91,-3.7,2,', 'line 5, column lat: "91"'],
    ['test:2,Sur,Madrid,ES,40.416.775,-3.7,2,', 'line 5, column lat: "40.416.775"'],
    ['test:2,Sur,Madrid,ES,-3.7,40.4,2,', 'line 5, column lat: "-3.7": lat and lon are swapped'],
    ['test:2,Sur,Madrid,ES,40.4,-3.7,2.5,', 'line 5, column court_count: "2.5"'],
    ['test:2,Sur,Madrid,ES,40.4,-3.7,1.000,', 'line 5, column court_count: "1.000"'],
    ['test:2,Sur,Madrid,ES,40.4,-3.7,2,3', 'line 5, column indoor_court_count: "3": expected at most court_count'],
    ['test:2,Sur,Madrid,ES,40,4,-3,7,2,', 'line 5, column 9: the header has only 8 columns'],
    ['test:2,"Sur,Madrid,ES,40.4,-3.7,2,', 'line 5, column 2: unbalanced quote'],
  ])('%s is reported as %s', (row, expectedMessage) => {
    const text = `Title\n${HEADER},indoor_court_count\ntest:1,"Two\nlines",Madrid,ES,40.45,-3.69,2,\n${row}\n`;

    expect(getErrorMessages(text)).toEqual([expect.stringContaining(expectedMessage)]);
  });
});

describe('an invalid header', () => {
  it.each([
    ['', 'no header line has the column source_id'],
    [ROW, 'no header line has the column source_id'],
    ['source_id,name,city,lat,lon', 'line 1: the header lacks country_code, court_count'],
    [`${HEADER},Name\n${ROW}`, 'line 1: the header has name more than once'],
    [HEADER, 'no rows follow the header on line 1'],
  ])('%j is reported as %s', (text, expectedMessage) => {
    expect(getErrorMessages(text)).toEqual([expect.stringContaining(expectedMessage)]);
  });
});
