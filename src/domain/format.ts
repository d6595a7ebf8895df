/** Formats whole seconds as m:ss, for example "0:42". A fraction is dropped. */
export function formatDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / 60);
  const seconds = Math.floor(durationSec % 60);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** Formats a count with a regular English noun, for example "1 shot" or "3 shots". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Formats whole seconds as mm:ss, for example "00:42". */
export function formatTimer(durationSec: number): string {
  return formatDuration(durationSec).padStart(5, '0');
}
