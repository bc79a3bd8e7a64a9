// A browser hands nothing over to a page that it has reloaded.

export function whilePicking<Result>(_: unknown, pick: () => Promise<Result>): Promise<Result> {
  return pick();
}

export async function finishPicking(): Promise<undefined> {}
