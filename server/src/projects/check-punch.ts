import type { Context } from '../http/api';
import type { OwnPunch } from '../punches/own-punch';

export async function checkProjectPunch(_context: Context, _punch: OwnPunch): Promise<void> {
  return undefined;
}
