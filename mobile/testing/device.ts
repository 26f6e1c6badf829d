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
    screenLock: true,
    unlocks: true,
    reloads: 0,
    ...fields,
  });
}
