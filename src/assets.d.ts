// Metro resolves each of these files to an asset module id.

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
