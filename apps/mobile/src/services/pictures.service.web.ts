/** A browser's copies are tied to the token that fetched them, so there is nothing to do. */
export async function forgetPictures(): Promise<void> {}
