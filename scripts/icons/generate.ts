// Renders every icon and launch image of both native projects from icon.svg.
import {Resvg} from '@resvg/resvg-js';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {OUTPUT_IMAGES, type Artwork} from './images';
import {encodeOpaquePng} from './opaquePng';

const source = readFileSync('scripts/icons/icon.svg', 'utf8');

function renderPng(artwork: Artwork, widthPixels: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${artwork.viewBox}">
    <defs>${source}</defs>${artwork.content}
  </svg>`;
  const image = new Resvg(svg, {
    fitTo: {mode: 'width', value: widthPixels},
    font: {loadSystemFonts: false},
  }).render();
  return artwork.isOpaque ? encodeOpaquePng(image) : image.asPng();
}

for (const {path, widthPixels, artwork} of OUTPUT_IMAGES) {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, renderPng(artwork, widthPixels));
}
console.log(`Wrote ${OUTPUT_IMAGES.length} images.`);
