/** Returns the URL at which Metro serves the asset at `projectPath`, relative to the project. */
export function getAssetUrl(projectPath: string): string {
  return `/assets/${projectPath}`;
}
