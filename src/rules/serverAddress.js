/** Every request carries the phone's secret, so a release build talks only to https. */
export const isUsableAddress = (url, { isRelease }) =>
  (isRelease ? /^https:\/\/\S+$/i : /^https?:\/\/\S+$/i).test(url ?? '');
