declare module '*.mp4' {
  /** On the web, Metro resolves an asset without dimensions to its URL. */
  const url: string;
  export default url;
}
