import { NativeModules } from 'react-native';

const API_PORT = 4000;

/** `npm run dev` runs on the computer that Metro served this code from. */
export function findDevServerUrl(): string {
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  const metroHost = /^https?:\/\/(\[.+?\]|[^:/]+)/.exec(bundleUrl)?.[1];
  return `http://${metroHost ?? 'localhost'}:${API_PORT}`;
}
