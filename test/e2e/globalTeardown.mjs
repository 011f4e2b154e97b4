export default async function stopPreviewServer() {
  await globalThis.previewServer.close();
}
