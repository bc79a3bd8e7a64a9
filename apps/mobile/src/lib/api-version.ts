/** In a bundle, a hash of the sources that declare the API's replies. See metro.config.js. */
export const API_VERSION: string = 'unbundled';
