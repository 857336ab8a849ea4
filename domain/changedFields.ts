/** Returns the entries of `editedFields` that differ from the values that the form opened with. */
export function getChangedFields<Fields extends object>(
  initialFields: NoInfer<Fields>,
  editedFields: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(editedFields).filter(
    ([name, value]) =>
      JSON.stringify(value) !==
      JSON.stringify(initialFields[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
