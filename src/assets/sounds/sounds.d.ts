// Metro resolves a sound file to an asset id.
declare module '*.m4a' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
