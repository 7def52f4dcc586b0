import path from 'node:path';

export const FAVICON_PATH = '/favicon.png';
export const LINK_PREVIEW_PATH = '/link-preview.png';
export const FONT_PATH = '/inter.woff2';

export function getFontFilePath(): string {
  return require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

/** The file on disk for a request path, or null. The build copies `static/` beside the bundle. */
export function findStaticFile(requestPath: string): string | null {
  switch (requestPath) {
    case FAVICON_PATH:
    case LINK_PREVIEW_PATH:
      return path.join(__dirname, 'static', requestPath);
    case FONT_PATH:
      return getFontFilePath();
    default:
      return null;
  }
}
