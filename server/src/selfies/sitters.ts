import { PEOPLE, type Worker } from '../demo/cast';
import type { Sitter } from './portrait';

export const SAMPLE_EMPLOYEE: Sitter = { serial: 0, hair: 'short' };

/** How each person of the sample is drawn. */
export const SITTERS = new Map<Worker, Sitter>([
  [PEOPLE.employee, SAMPLE_EMPLOYEE],
  [PEOPLE.yusuf, { serial: 1, hair: 'beard' }],
  [PEOPLE.maria, { serial: 2, hair: 'long' }],
  [PEOPLE.daniel, { serial: 3, hair: 'short' }],
  [PEOPLE.noura, { serial: 5, hair: 'scarf' }],
  [PEOPLE.imran, { serial: 4, hair: 'beard' }],
  [PEOPLE.tariq, { serial: 6, hair: 'short' }],
]);
