declare module "*.png" {
  const assetId: number;
  export default assetId;
}

declare module "*.wasm" {
  const assetUrl: string;
  export default assetUrl;
}
