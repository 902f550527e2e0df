/** Babel writes in the `PUBLIC_URL` setting: see babel.serverAddress.js. */
declare const __PUBLIC_URL__: string;

export const serverUrl = __PUBLIC_URL__;
