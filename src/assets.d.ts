declare module '*.mp4' {
  /** Metro's id of the bundled asset. */
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  /** Metro's id of the bundled asset. */
  const assetId: number;
  export default assetId;
}
