/** A Metro asset. */
declare module '*.html' {
  const assetId: number;
  export default assetId;
}

/** Inlined by esbuild in the map page. */
declare module '*.zip' {
  const bytes: Uint8Array;
  export default bytes;
}
