const LOCAL_URI_PATTERN = /^(file:\/\/\/|blob:|data:(image\/jpeg|application\/pdf);)/;

/** True for a file on this device, such as a photo that waits for its upload. */
export function isLocalUri(uri: string): boolean {
  return LOCAL_URI_PATTERN.test(uri);
}
