// VisionCamera takes and returns plain paths. The Expo modules use percent-encoded file URIs.
const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
