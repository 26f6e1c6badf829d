import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Instant } from '@workforce/core/dates';
import { dateInZone, timeInZone } from '@workforce/core/zone';
import { type Options, stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

export type Cell = string | number | null | undefined;

type Pages = AsyncIterable<Cell[][]> | Iterable<Cell[][]>;

const FOR_EXCEL: Options = {
  record_delimiter: '\r\n',
  escape_formulas: true,
  // Excel in many countries splits on semicolons, and any reader takes a lone line feed for a new row.
  quoted_match: /[;\t\r\n]/,
};

async function* csvText(header: readonly string[], pages: Pages): AsyncGenerator<string> {
  // Without the byte order mark, Excel reads the file in the computer's own code page.
  yield stringify([[...header]], { ...FOR_EXCEL, bom: true });
  for await (const rows of pages) {
    yield stringify(rows, FOR_EXCEL);
    // SQLite answers without leaving the event loop, so punches would otherwise wait for the whole file.
    await setImmediate();
  }
}

/** Streams a download, making each page only as the client takes the one before. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  header: readonly string[],
  pages: Pages,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(csvText(header, pages), { objectMode: false }));
}

/** `YYYY-MM-DD HH:MM` on the organisation's clock, which spreadsheets read as a date and time. */
export function wallClock(instant: Instant | null | undefined, zone: string): string | null {
  if (!instant) return null;
  const ms = Date.parse(instant);
  return `${dateInZone(ms, zone)} ${timeInZone(ms, zone)}`;
}
