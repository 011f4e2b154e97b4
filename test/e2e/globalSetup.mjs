import {servePreview} from '../../dev/browser/servePreview.mjs';

export default async function startPreviewServer() {
  globalThis.previewServer = await servePreview();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
