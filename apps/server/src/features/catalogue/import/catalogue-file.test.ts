import { randomUUID } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { readCatalogueFile } from './catalogue-file.ts';

function workbook(sheetXml) {
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relation}"><sheets><sheet name="Games" sheetId="1" r:id="a"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="a" Type="${relation}/worksheet" Target="sheet.xml"/></Relationships>`,
    ),
    'xl/sheet.xml': strToU8(`<worksheet><sheetData>${sheetXml}</sheetData></worksheet>`),
  });
}

const sheetOf = (rows) =>
  rows
    .map((cells, at) => {
      const xml = cells.map((cell, column) => {
        const value =
          typeof cell === 'number' ? `><v>${cell}</v>` : ` t="inlineStr"><is><t>${cell}</t></is>`;
        return `<c r="${'ABCD'[column]}${at + 1}"${value}</c>`;
      });
      return `<row r="${at + 1}">${xml.join('')}</row>`;
    })
    .join('');

describe('files as people save them', () => {
  const read = (content, maxRows = 100) => readCatalogueFile(Buffer.from(content), maxRows);
  const title = 'Pokémon à la crème, “Größe” €';
  const clean = `title,platforms,releaseYear\n"${title}",ps5|xsx,2023\n1942,nes,1986\n`;
  const german = `Titel;Plattform;Jahr\r\n${title};PS5, Xbox Series X|S;2.023\r\n1942;NES;1986\r\n;;\r\n`;

  test.each([
    ['German Excel', iconv.encode(german, 'windows-1252')],
    ['Unicode text', iconv.encode(german.replaceAll(';', '\t'), 'utf-16')],
    ['a byte order mark and old Mac line ends', `\ufeff${clean.replaceAll('\n', '\r')}`],
    ['a sep= line', `sep=;\n${german}`],
    [
      'notes above and a repeated header',
      `My games, 2027\n\n${clean.replace('1942', 'title,platforms,releaseYear\n1942')}`,
    ],
    [
      'decomposed accents, dates and padding',
      `Release Year , TITLE,Platforms\n2023-05-12,"${title.normalize('NFD')}", xsx ; PlayStation 5\n1.986E+03, 1942 ,nes`,
    ],
    [
      'a workbook',
      workbook(
        sheetOf([
          ['title', 'platforms', 'year'],
          [title, 'ps5, xsx', 2023],
          [1942, 'nes', 1986],
        ]),
      ),
    ],
    [
      'wrapped JSON',
      JSON.stringify({
        games: [
          { title, platforms: ['xsx', 'ps5'], releaseYear: '2023', coverUrl: null },
          { title: 1942, platforms: 'nes', releaseYear: 1986 },
        ],
      }),
    ],
  ])('%s reads like a clean file', async (_name, content) => {
    const { rows, badRows } = await read(content);
    expect(badRows).toEqual([]);
    expect(rows).toEqual((await read(clean)).rows);
    expect(rows[0]).toMatchObject({ title, releases: { ps5: 2023, xsx: 2023 } });
  });

  test('lines are counted right across a long Windows file', async () => {
    const file = await read(
      `title,platforms\r\n${'Ab,wii\r\n'.repeat(20_000)}Last,amiga\r\n`,
      30_000,
    );
    expect(file.badRows).toMatchObject([{ position: 20_002 }]);
  });

  test.each([
    ['noHeader', ''],
    ['noHeader', 'Halo,xbox\nFable,xbox'],
    ['noGames', 'title,platforms\n'],
    ['columnTwice', 'title,name,platforms\nA,B,wii'],
    ['quotes', 'title,platforms\n"Open,wii\nNext,wii'],
    ['json', '[{"title": "Cut'],
    ['notText', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 13, 0xff, 0])],
    ['notXlsx', zipSync({ 'a.xml': strToU8('<a/>') })],
    ['damaged', workbook(sheetOf([[randomUUID()]])).slice(0, 90)],
    ['tooManyRows', `title,platforms\n${'A,wii\n'.repeat(101)}`],
    ['tooManyRows', `title,platforms\n${'A,wii\n'.repeat(100_000)}`],
    ['tooManyRows', `[${'{},'.repeat(2000)}`],
    ['rowTooLong', `title,platforms\n"${'a'.repeat(2 ** 21)}`],
    ['tooManyColumns', `title,platforms${','.repeat(300)}\nA,wii`],
    ['tooManyCells', workbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
    ['unzipsTooLarge', zipSync({ 'a.xml': new Uint8Array(65 * 2 ** 20) }, { level: 1 })],
  ])('is refused as %s', async (code, content) => {
    await expect(read(content)).rejects.toMatchObject({ code: `catalogue.files.${code}` });
  });
});
