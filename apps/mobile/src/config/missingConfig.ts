import type { PublicConfig } from './publicConfig';

const REQUIRED_KEYS = [
  'firebaseApiKey',
  'firebaseProjectId',
  'firebaseAppId',
  'oauthClientId',
] as const;

export function findMissingKeys(config: PublicConfig): string[] {
  return REQUIRED_KEYS.filter((key) => config[key].trim() === '');
}
