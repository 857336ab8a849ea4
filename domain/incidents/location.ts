export type Coordinates = { lat: number; lng: number };

/** Reports recognize this form, and hide it unless the user opts in. */
function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Coordinates belong to an incident only while its location text shows them. */
export function containsCoordinates(
  locationText: string,
  coordinates: Coordinates,
): boolean {
  return locationText.includes(formatCoordinates(coordinates));
}

/** Replaces `previousCoordinates` and keeps the text that the user typed. */
export function insertCoordinates(
  locationText: string,
  coordinates: Coordinates,
  previousCoordinates: Coordinates | null,
): string {
  const typedText = previousCoordinates
    ? locationText.replace(formatCoordinates(previousCoordinates), "")
    : locationText;
  return `${typedText.trim()} ${formatCoordinates(coordinates)}`.trim();
}
