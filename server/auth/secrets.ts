import { createHash, randomBytes } from 'node:crypto';

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
