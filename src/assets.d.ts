// `npm run catalog:build` writes both files, which are not in version control.

declare module '*/catalog.db' {
  const assetId: number;
  export default assetId;
}

declare module '*/catalog.json' {
  const manifest: { version: string; courseCount: number };
  export default manifest;
}
