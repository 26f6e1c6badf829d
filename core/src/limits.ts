/** Input past these is refused, by the forms and by the server alike. */
export const LIMITS = {
  nameLength: 120,
  emailLength: 254,
  noteLength: 2000,
  minPasswordLength: 8,
  maxPasswordLength: 200,
  rangeDays: 366,
  peoplePerCall: 1000,
  jsonBytes: 256 * 1024,
  maxShiftHours: 48,
} as const;
