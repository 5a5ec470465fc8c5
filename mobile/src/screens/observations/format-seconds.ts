/** Formats as `m:ss`. A player reports a duration that is not finite until its file has loaded. */
export function formatSeconds(secondCount: number): string {
  const wholeSeconds = Number.isFinite(secondCount) ? Math.floor(secondCount) : 0;
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
