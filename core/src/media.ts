/** What the phone makes of a shot, and what the server takes and keeps. */
export const PHOTO_LIMITS = {
  longEdgePx: 1600,
  uploadBytes: 8 * 1024 * 1024,
  uploadPixels: 50_000_000,
} as const;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The reply of `GET /media/:id/inline`: a JPEG, for clients that keep photos out of every disk cache. */
export interface InlinePhoto {
  id: string;
  base64: string;
}
