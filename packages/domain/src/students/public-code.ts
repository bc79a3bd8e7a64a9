const bare = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\-\u200b-\u2015\u202a-\u202e]/g, '')
    .toUpperCase();

/** A student ID as someone retypes it, such as `ds 4k7q2`, in its printed form. Otherwise null. */
export function parsePublicCode(typed: string): string | null {
  const [, characters] = /^DS([A-Z\d]{5})$/.exec(bare(typed)) ?? [];
  return characters ? `DS-${characters}` : null;
}

/** The students whose ID holds the search, however its dash, spaces and capitals are typed. */
export function searchByCode<Student extends { publicCode: string }>(
  students: Student[],
  search: string,
): Student[] {
  const wanted = bare(search);
  return students
    .filter(({ publicCode }) => publicCode.replace('-', '').includes(wanted))
    .sort((a, b) => (a.publicCode < b.publicCode ? -1 : 1));
}
