/** Returns a predicate that is false for a value until it has been absent for `windowMs`. */
export function createRepeatFilter(windowMs: number): (value: string) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return (value) => {
    const now = Date.now();
    const isNew = now - (lastSeenTimes.get(value) ?? -Infinity) >= windowMs;
    lastSeenTimes.set(value, now);
    return isNew;
  };
}
