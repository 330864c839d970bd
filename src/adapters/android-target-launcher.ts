import type { FileTarget, TargetLauncher } from '@/ports/target-launcher';

import { requireTargetLauncherModule } from '../../modules/target-launcher/target-launcher-module';

const ANY_MIME_TYPE = '*/*';

/** The narrowest type that covers every file, which decides the apps that the share sheet offers. */
function getSharedMimeType(files: readonly FileTarget[]): string {
  const [firstType = 'text/plain', ...otherTypes] = files.map((file) => file.mimeType ?? ANY_MIME_TYPE);
  if (otherTypes.every((type) => type === firstType)) {
    return firstType;
  }
  const prefix = firstType.slice(0, firstType.indexOf('/') + 1);
  return otherTypes.every((type) => type.startsWith(prefix)) ? `${prefix}*` : ANY_MIME_TYPE;
}

export function createAndroidTargetLauncher(): TargetLauncher {
  const launcher = requireTargetLauncherModule();
  return {
    openUrl: (url) => launcher.openUrl(url),
    openFile: (file) => launcher.openFile(file),
    shareContent: ({ text, files }) => launcher.shareContent(getSharedMimeType(files), text, files),
  };
}
