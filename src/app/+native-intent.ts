import { getLinkRoute } from '@/domain/links/get-link-route';

/**
 * Every link from outside the app passes through here. One that is not allowlisted, such as the OAuth redirect,
 * opens the startup folder on a cold start and does not navigate on a warm one.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return getLinkRoute(path) ?? (initial ? '/' : null);
}
