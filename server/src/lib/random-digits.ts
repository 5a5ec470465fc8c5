import { randomInt } from 'node:crypto';

export function generateRandomDigits(digitCount: number): string {
  return Array.from({ length: digitCount }, () => randomInt(10)).join('');
}
