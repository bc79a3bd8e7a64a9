/** On the web, Metro turns an imported asset into its address. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
