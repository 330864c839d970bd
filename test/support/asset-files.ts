import { readFileSync } from 'node:fs';

function decodeBase64(text: string) {
  return new Uint8Array(Buffer.from(text, 'base64'));
}

export const PNG_FILE = {
  name: 'photo.png',
  content: decodeBase64(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  ),
};

export const GIF_FILE = {
  name: 'loop.gif',
  content: decodeBase64('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7'),
};

export const FONT_FILE = {
  name: 'My-Serif.ttf',
  content: new Uint8Array(readFileSync('node_modules/@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf')),
};
