import { AppScanError } from '@/domain/installed-app';

export function getAppErrorMessage(error: unknown): string | null {
  if (error instanceof AppScanError) return "Android didn't hand over the list of apps. Try again in a moment.";
  return null;
}
