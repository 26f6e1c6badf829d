import { asciiDigits } from '@workforce/core/digits';

export interface Coordinates {
  lat: number;
  lng: number;
}

const DECIMAL = String.raw`([+-]?\d+(?:\.\d+)?)`;
const PAIR = new RegExp(String.raw`^\(?${DECIMAL}\s*°?\s*([NS])?[\s,;،]+${DECIMAL}\s*°?\s*([EW])?\)?$`, 'i');

/** Copying from a right-to-left page brings invisible direction marks along. */
const tidied = (typed: string): string =>
  asciiDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/−/g, '-')
    .trim();

/** Null for a blank, and NaN for what is not a number. */
export function parseNumber(typed: string): number | null {
  const digits = tidied(typed);
  if (digits === '') return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
}

/** Latitude then longitude, as map programs copy them: `24.77, 46.73` or `24.77° N, 46.73° E`. */
export function parseCoordinates(typed: string): Coordinates | null {
  const text = tidied(typed);
  const [, latitude, northOrSouth, longitude, eastOrWest] = PAIR.exec(text) ?? [];
  // `24,77` could be one number with a decimal comma.
  if (!latitude || !longitude || /^-?\d+,\d+$/.test(text)) return null;
  const signed = (value: string, side = ''): number =>
    /[SW]/i.test(side) ? -Math.abs(Number(value)) : Number(value);
  const [lat, lng] = [signed(latitude, northOrSouth), signed(longitude, eastOrWest)];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export const coordinatesText = ({ lat, lng }: Coordinates): string =>
  [lat, lng].map((value) => value.toLocaleString('en', { maximumFractionDigits: 20 })).join(', ');
