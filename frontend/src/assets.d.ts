// Metro turns an imported asset into a handle that images, fonts and expo-asset accept.
declare module "*.png" {
  const asset: number;
  export default asset;
}
declare module "*.ttf" {
  const asset: number;
  export default asset;
}
