import { strFromU8, unzipSync } from 'fflate';
import readWorkbook, { type Sheet } from 'read-excel-file/node';
import { Refused } from '../http/refusal';
import { fileRefused } from './problems';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_PADDED_FORMATS = 8;

/** The workbook's number formats, such as `00000`, that show 123 as 00123. */
function paddedFormats(bytes: Buffer): string[] {
  let unpackedBytes = 0;
  const { 'xl/styles.xml': styles } = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES)
        throw new Refused(
          413,
          'too_large',
          'This workbook is too large. Save the people alone, as "CSV UTF-8".',
        );
      return name === 'xl/styles.xml';
    },
  });
  const formats = styles && strFromU8(styles).match(/(?<=formatCode=")0{2,20}(?=")/g);
  return [...new Set(formats)].slice(0, MAX_PADDED_FORMATS);
}

/** Numbers stay as their digits: a long staff number would not survive as a float. */
const readSheets = (bytes: Buffer, dateFormat?: string): Promise<Sheet<string>[]> =>
  readWorkbook(bytes, { parseNumber: (digits) => digits, dateFormat });

async function readTables(bytes: Buffer): Promise<string[][][]> {
  const formats = paddedFormats(bytes);
  const tables = (await readSheets(bytes)).map(({ data }) =>
    data.map((cells) => cells.map((cell) => String(cell ?? ''))),
  );
  for (const format of formats) {
    // The library tells a cell's format in one way only: by returning a date for the format that it is given.
    const marked = await readSheets(bytes, format);
    tables.forEach((rows, sheet) =>
      rows.forEach((cells, row) =>
        cells.forEach((text, column) => {
          if (marked[sheet]?.data[row]?.[column] instanceof Date)
            cells[column] = text.padStart(format.length, '0');
        }),
      ),
    );
  }
  return tables;
}

/** Each sheet's cells, as text. */
export function workbookTables(bytes: Buffer): Promise<string[][][]> {
  return readTables(bytes).catch((error: unknown) => {
    if (error instanceof Refused) throw error;
    throw fileRefused('unreadable_file', 'This workbook cannot be read. Save it as XLSX or "CSV UTF-8".');
  });
}
