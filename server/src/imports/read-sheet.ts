import { CsvError, type Options, parse } from 'csv-parse/sync';
import { columnNamed } from './columns';
import { fileRefused } from './problems';
import { workbookTables } from './workbook';

/** Every row of the file, empty ones too, so that row numbers are the spreadsheet's. */
export interface Sheet {
  rows: string[][];
  headerIndex: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
/** An XLSX file is a zip archive. */
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function headerIndexOf(rows: readonly string[][]): number {
  return rows.slice(0, HEADER_WITHIN_ROWS).findIndex((cells) => {
    const columns = cells.map(columnNamed);
    return columns.includes('username') && columns.includes('name');
  });
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw fileRefused('not_utf8', 'This file is not UTF-8 text. Save it as "CSV UTF-8" or as XLSX.');
  }
}

function parseCsv(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...CSV_OPTIONS, delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw fileRefused('unreadable_file', `Row ${row} has a quotation mark that is never closed.`);
  }
}

/** The delimiter is the one that splits some early row into the header. */
function csvTables(text: string): string[][][] {
  const firstRows = { ...CSV_OPTIONS, to: HEADER_WITHIN_ROWS, skip_records_with_error: true };
  const delimiter = DELIMITERS.find(
    (each) => headerIndexOf(parse(text, { ...firstRows, delimiter: each })) >= 0,
  );
  return delimiter ? [parseCsv(text, delimiter)] : [];
}

/** Reads a CSV file, or the first sheet of a workbook that has the header. */
export async function readSheet(bytes: Buffer): Promise<Sheet> {
  const isWorkbook = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  for (const rows of isWorkbook ? await workbookTables(bytes) : csvTables(decode(bytes))) {
    const headerIndex = headerIndexOf(rows);
    if (headerIndex >= 0) return { rows, headerIndex };
  }
  throw fileRefused(
    'no_header',
    'No row names the columns "username" and "name". Start from the template, and save as "CSV UTF-8" or XLSX.',
  );
}
