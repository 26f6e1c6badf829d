import { type InlinePhoto, PHOTO_SIZES } from '@workforce/core/media';
import { z } from 'zod';
import type { Feature } from '../feature';
import { idParams } from '../http/fields';
import { loadPhoto } from './store';
import { clearUnusedUploads } from './sweep';
import { migrations } from './tables';
import { uploadRoute } from './upload';

const onePhoto = { params: idParams, query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }) };

export const mediaFeature: Feature = {
  migrations,
  sweep: clearUnusedUploads,
  routes(api) {
    uploadRoute(api);

    api.read('/media/:id', { summary: 'Fetch a photo as a JPEG', ...onePhoto }, async (context, reply) => {
      const jpeg = await loadPhoto(context, context.params.id, context.query.size);
      reply.type('image/jpeg').header('x-content-type-options', 'nosniff');
      return jpeg;
    });

    api.read(
      '/media/:id/inline',
      { summary: 'Fetch a photo as base64', ...onePhoto },
      async (context): Promise<InlinePhoto> => {
        const { id } = context.params;
        return { id, base64: (await loadPhoto(context, id, context.query.size)).toString('base64') };
      },
    );
  },
};
