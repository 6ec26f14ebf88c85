import { createHmac, hash, randomBytes } from 'node:crypto';

/** 128 random bits as 22 URL-safe characters. */
export const generateToken = () => randomBytes(16).toString('base64url');

export const hashToken = (token) => hash('sha256', token, 'base64url');

/** For guessable values (codes, IP addresses), which a plain hash would not hide. */
export const computeHmac = (secretKey, ...parts) =>
  createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('base64url');
