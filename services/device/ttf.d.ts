/** Metro copies the file into the build. A browser gets its address, and a phone a handle for expo-asset. */
declare module "*.ttf" {
  const source: string;
  export default source;
}
