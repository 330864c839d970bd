import { queryOptions, useQuery } from '@tanstack/react-query';
import { loadAsync, type FontSource } from 'expo-font';

import { FileNotFoundError } from '@/domain/errors';
import { isAppFileReference } from '@/domain/targets/app-file-reference';
import type { AppFiles } from '@/ports/app-files';
import { useDependencies } from '@/state/dependencies-context';
import { DEFAULT_FONTS, type ThemeFonts } from '@/ui/create-theme';

import { BUNDLED_FONTS } from './bundled-fonts';

async function loadFace(name: string, source: FontSource): Promise<ThemeFonts['body']> {
  const fontFamily = name.replace(/\W/g, '_');
  await loadAsync(fontFamily, source);
  return { fontFamily };
}

async function loadThemeFonts(appFiles: AppFiles, font: string): Promise<ThemeFonts> {
  if (isAppFileReference(font)) {
    if (!(await appFiles.hasFile(font))) {
      throw new FileNotFoundError(font);
    }
    const face = await loadFace(font, appFiles.getUri(font));
    return { heading: face, body: face, bodyMedium: face };
  }
  const bundledFont = BUNDLED_FONTS.find(({ id }) => id === font);
  if (bundledFont === undefined) {
    return DEFAULT_FONTS;
  }
  const [regular, bold] = await Promise.all([
    loadFace(`${font}_regular`, bundledFont.regular),
    loadFace(`${font}_bold`, bundledFont.bold),
  ]);
  return { heading: bold, body: regular, bodyMedium: bold, sizeScale: bundledFont.sizeScale };
}

export function createFontQuery(appFiles: AppFiles, font: string): ReturnType<typeof queryOptions<ThemeFonts>> {
  return queryOptions<ThemeFonts>({
    queryKey: ['font', font],
    queryFn: () => loadThemeFonts(appFiles, font),
    gcTime: Infinity,
  });
}

/** Loads `font` on first use. The result is `fallback` for `null`, during the load, and when the file is missing. */
export function useThemeFonts(font: string | null, fallback: ThemeFonts): ThemeFonts {
  const { appFiles } = useDependencies();
  const { data } = useQuery({ ...createFontQuery(appFiles, font ?? ''), enabled: font !== null });
  return data ?? fallback;
}
