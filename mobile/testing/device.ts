/** The pretend phone that the mocked native modules read. Tests change its fields. */
export const device = {};

export function resetDevice(fields) {
  for (const key of Object.keys(device)) delete device[key];
  Object.assign(device, {
    language: 'en',
    connected: true,
    connectionListeners: new Set(),
    keychain: new Map(),
    locationOn: true,
    locationPermission: { granted: true },
    cameraAllowed: true,
    /** What the camera gives next: `{ base64, width, height }`, or null to cancel. */
    shot: null,
    /** The shot that Android kept after ending the app. */
    leftoverShot: null,
    cameraOpenings: [],
    /** The temporary files that exist, by their uri. */
    files: new Map(),
    screenLock: true,
    unlocks: true,
    reloads: 0,
    ...fields,
  });
}
