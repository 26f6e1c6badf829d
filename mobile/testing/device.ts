/** The pretend phone that the mocked native modules read. Tests change its fields. */
export const device = {};

export function resetDevice(fields) {
  for (const key of Object.keys(device)) delete device[key];
  Object.assign(device, {
    language: 'en',
    connected: true,
    networkType: 'cellular',
    connectionListeners: new Set(),
    keychain: new Map(),
    locationOn: true,
    /** True, false or 'approximate'. */
    locationAllowed: true,
    /** What the permission dialog changes that to, if anything. */
    locationAnswer: null,
    cameraAllowed: true,
    /** What the camera gives next: `{ base64, width, height }`, null to cancel, or an error's `{ code }`. */
    shot: null,
    /** The shot that Android kept after ending the app. */
    leftoverShot: null,
    cameraOpenings: [],
    /** The temporary files that exist, by their uri. */
    files: new Map(),
    screenLock: true,
    unlocks: true,
    prompts: [],
    promptUnanswered: false,
    databaseOpenings: 0,
    reloads: 0,
    ...fields,
  });
}
