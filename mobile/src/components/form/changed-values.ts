/** Returns the fields that differ, or null if none does. Sending only these keeps another user's edits to the rest. */
export function pickChangedValues<Values extends object>(
  values: Values,
  defaultValues: Values,
): Partial<Values> | null {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== defaultValues[name as keyof Values],
  );
  return changedEntries.length > 0 ? (Object.fromEntries(changedEntries) as Partial<Values>) : null;
}
