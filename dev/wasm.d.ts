declare module '*.wasm' {
  /** Metro serves the file, and gives its address. */
  const address: string;
  export default address;
}
