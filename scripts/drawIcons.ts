import { MARK } from '@/theme/mark';
import sharp from 'sharp';

const glyph = (scale: number) => `
  <path d="${MARK.path}" fill="${MARK.ink}" fill-rule="evenodd"
    transform="translate(32 32) scale(${scale}) translate(-32 -32)"/>`;

const tile = (radius: number) => `
  <linearGradient id="tile" x2="1" y2="1">
    <stop stop-color="${MARK.from}"/><stop offset="1" stop-color="${MARK.to}"/>
  </linearGradient>
  <rect width="64" height="64" rx="${radius}" fill="url(#tile)"/>`;

const ICONS: [file: string, size: number, drawing: string][] = [
  ['assets/icon.png', 1024, tile(0) + glyph(0.95)],
  ['assets/adaptive-icon.png', 1024, glyph(0.65)],
  ['assets/splash.png', 512, tile(16) + glyph(1)],
  ['assets/favicon.png', 96, tile(16) + glyph(1.1)],
  ['assets/notification-icon.png', 96, glyph(1.4)],
  ['public/icons/192.png', 192, tile(14) + glyph(1)],
  ['public/icons/512.png', 512, tile(14) + glyph(1)],
  ['public/icons/maskable.png', 512, tile(0) + glyph(0.85)],
  ['public/icons/apple-touch.png', 180, tile(0) + glyph(0.95)],
  ['public/icons/badge.png', 96, glyph(1.4)],
];

for (const [file, size, drawing] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" width="${size}" height="${size}">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png().toFile(file);
}
