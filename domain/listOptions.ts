export function listOptions<Id extends string>(
  labels: Record<Id, string>,
): { id: Id; name: string }[] {
  return (Object.keys(labels) as Id[]).map((id) => ({ id, name: labels[id] }));
}
