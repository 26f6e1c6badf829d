import { Readable } from 'node:stream';
import {
  CSV_TYPE,
  IMPORT_COLUMNS,
  IMPORT_LIMITS,
  type ImportEvent,
  XLSX_TYPE,
} from '@workforce/core/people-import';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { sendCsv } from '../exports/csv';
import type { Feature } from '../feature';
import type { Api } from '../http/api';
import { answerTo } from '../http/errors';
import { listUsers } from '../people/queries';
import { applyImport } from './apply';
import { planImport } from './plan';
import { readPeople } from './read-people';
import { readSheet } from './read-sheet';

const importQuery = z.object({ preview: z.stringbool().optional(), progress: z.stringbool().optional() });

/** Browsers on Windows give a CSV file Excel's old type. */
const FILE_TYPES = [CSV_TYPE, XLSX_TYPE, 'application/vnd.ms-excel', 'application/octet-stream'];

/** The status has been sent by the time a late failure comes, so that is a line too. */
async function* asLines(events: AsyncIterable<ImportEvent>, request: FastifyRequest): AsyncGenerator<string> {
  try {
    for await (const event of events) yield `${JSON.stringify(event)}\n`;
  } catch (error) {
    yield `${JSON.stringify(answerTo(error as Error, request).body)}\n`;
  }
}

async function importPeople(api: Api, request: FastifyRequest, reply: FastifyReply): Promise<object> {
  const { db, setup, query, body } = api.contextOf<never, z.output<typeof importQuery>, Buffer | undefined>(
    request,
    api.database.reader,
  );
  const file = readPeople(await readSheet(body ?? Buffer.alloc(0)));
  const plan = planImport(file, await listUsers(db), setup.org.id);
  if (query.preview) return plan.preview;

  const events = applyImport(api.database, file, plan, setup.org.id);
  if (query.progress) {
    return reply
      .type('application/x-ndjson')
      .header('x-accel-buffering', 'no')
      .send(Readable.from(asLines(events, request), { highWaterMark: 1 }));
  }
  for await (const event of events) {
    if ('result' in event) return event.result;
    // Nobody would ever see the passwords.
    if (reply.raw.destroyed) break;
  }
  return reply.hijack();
}

export const importsFeature: Feature = {
  routes(api) {
    api.read('/admin/users/template.csv', { summary: 'Download an empty list of people' }, async (_, reply) =>
      sendCsv(reply, 'people.csv', IMPORT_COLUMNS, []),
    );

    void api.app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser(FILE_TYPES, { parseAs: 'buffer' }, (_request, bytes, done) =>
        done(null, bytes),
      );
      const schema = { summary: 'Import people from a CSV or XLSX file', querystring: importQuery };
      scope.post('/admin/users/import', { schema, bodyLimit: IMPORT_LIMITS.bytes }, (request, reply) =>
        importPeople(api, request, reply),
      );
    });
  },
};
