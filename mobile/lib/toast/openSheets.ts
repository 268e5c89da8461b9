/** Resolves to false when the user declines to discard the sheet's edits. */
export type RequestClose = () => Promise<boolean>;

const openSheets = new Set<RequestClose>();

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(requestClose: RequestClose): () => void {
  openSheets.add(requestClose);
  return () => openSheets.delete(requestClose);
}

/** Closes the open sheets, topmost first. Resolves to false when one of them stays open. */
export async function closeOpenSheets(): Promise<boolean> {
  for (const requestClose of [...openSheets].reverse()) {
    if (!(await requestClose())) return false;
  }
  return true;
}
