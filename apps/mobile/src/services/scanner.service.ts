/** A phone's decoder is part of the app, so there is nothing to fetch. */
export async function storeScanner(): Promise<void> {}
