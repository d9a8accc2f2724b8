import { phone } from '../phone';

export async function readPermission(name) {
  const state = phone.permissions[name];
  const status = state === 'blocked' ? 'denied' : state;
  return { status, granted: state === 'granted', canAskAgain: state !== 'blocked', expires: 'never' };
}

export function askPermission(name) {
  if (['undetermined', 'denied'].includes(phone.permissions[name])) {
    phone.permissions[name] = phone.answers[name];
  }
  return readPermission(name);
}
