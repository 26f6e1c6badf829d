import type { ImportEvent, ImportProgress, ImportResult } from '@workforce/core/people-import';
import { RefusedCall } from '../../api/client';

/** Reads the reply of an import, which is one event a line. */
export async function readImport(
  reply: Response,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const reader = reply.body?.pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';
  for (let piece = await reader?.read(); piece?.value !== undefined; piece = await reader?.read()) {
    const lines = (unfinished + piece.value).split('\n');
    unfinished = lines.pop() ?? '';
    for (const line of lines) {
      const event = JSON.parse(line) as ImportEvent;
      if ('result' in event) return event.result;
      if ('error' in event) throw new RefusedCall(event.error, reply.status);
      onProgress(event.progress);
    }
  }
  throw new Error('The reply ended before the import did.');
}
