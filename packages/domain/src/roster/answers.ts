// A coordinator's answers travel in the query, as lists of `key:answer`.

export const COLUMN_ROLES = ['phone', 'name', 'course', 'studentId', 'ignored'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const ROWS_ARE = ['children', 'guardians'] as const;
export type RowsAre = (typeof ROWS_ARE)[number];

export function answersByKey(answers: string[] = []): Map<string, string> {
  return new Map(
    answers.map((pair) => pair.split(':')).map(([key = '', answer = '']) => [key, answer]),
  );
}

/** An empty answer takes the earlier one back. */
export function withAnswers(
  answers: string[] | undefined,
  changes: Record<string, string>,
): string[] {
  const all = { ...Object.fromEntries(answersByKey(answers)), ...changes };
  return Object.entries(all).flatMap(([key, answer]) => (answer ? `${key}:${answer}` : []));
}
