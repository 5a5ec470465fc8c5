import { startSession } from '@/session/session';

import { mockResponse } from './api-server';

const storedItems = new Map();

export const deviceServices = {
  secureStorage: {
    getItem: async (key) => storedItems.get(key) ?? null,
    setItem: async (key, value) => storedItems.set(key, value),
    deleteItem: async (key) => storedItems.delete(key),
  },
  deleteDownloads: jest.fn(),
};

export function createToken(userId, ageHours = 0) {
  const claims = { sub: userId, iat: Math.floor(Date.now() / 1000) - ageHours * 3600 };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

export function signInAs(userId, tokenAgeHours = 0) {
  mockResponse('get', '/me', { id: userId, role: 'teacher', name: 'Pieter Marais', language: 'en' });
  return startSession(deviceServices, createToken(userId, tokenAgeHours));
}
