import multipart from '@fastify/multipart';
import { PHOTO_LIMITS } from '@workforce/core/media';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { idParams, parseOrRefuse } from '../http/fields';
import { invalidField, Refused } from '../http/refusal';
import { cleanImage } from './clean-image';
import { storePhoto } from './store';

const FORM_LIMITS = { fileSize: PHOTO_LIMITS.uploadBytes, files: 1, fields: 4, fieldSize: 100 };

function refusalOfBrokenForm({ code, statusCode }: { code?: string; statusCode?: number }): Refused {
  if (code === 'FST_REQ_FILE_TOO_LARGE') {
    const megabytes = PHOTO_LIMITS.uploadBytes / 2 ** 20;
    return new Refused(413, 'too_large', `An image may have at most ${megabytes} MB.`);
  }
  return invalidField('body', statusCode ? 'must hold only an id and one file' : 'is not a whole form');
}

async function readForm(request: FastifyRequest): Promise<{ id: string; file: Buffer }> {
  if (!request.isMultipart()) throw new Refused(415, 'unsupported_type', 'Send multipart/form-data.');
  const form: Record<string, unknown> = {};
  try {
    for await (const part of request.parts()) {
      const value = part.type === 'file' ? await part.toBuffer() : part.value;
      if (part.fieldname === 'id' || part.fieldname === 'file') form[part.fieldname] = value;
    }
  } catch (error) {
    throw refusalOfBrokenForm(error as Error & { code?: string });
  }
  const { id } = parseOrRefuse(idParams, form);
  if (!Buffer.isBuffer(form.file)) throw invalidField('file', 'is required');
  return { id, file: form.file };
}

export function uploadRoute({ app, database, clock }: Api): void {
  void app.register(async (scope) => {
    await scope.register(multipart, { limits: FORM_LIMITS });
    const schema = { summary: 'Upload a photo: id, then file', consumes: ['multipart/form-data'] };
    scope.post('/media', { schema }, async (request) => {
      const { id, file } = await readForm(request);
      const upload = { id, userId: request.caller.actor.id, pictures: await cleanImage(file) };
      await database.write((db) => storePhoto({ db, now: clock() }, upload));
      return { id };
    });
  });
}
