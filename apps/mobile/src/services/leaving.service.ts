/** `proceed` goes where the button would have gone. */
export type BackListener = (proceed: () => void) => unknown;

// A phone has no browser to leave by. Each of these returns the function that undoes it.

export function askBeforeUnload(): () => void {
  return () => {};
}

export function holdBrowserBack(_listener: BackListener): () => void {
  return () => {};
}
