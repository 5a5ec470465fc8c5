import { randomUUID } from 'expo-crypto';

export function buildEntry(label, overrides = {}) {
  return {
    clientId: randomUUID(),
    operation: 'test',
    recordId: '1',
    label,
    payload: {},
    createdAt: '',
    errorCode: null,
    ...overrides,
  };
}
