export const PUBLIC_CODE = /^DS-[A-Z\d]{5}$/;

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

interface Coded {
  publicCode: string;
  /** The children who were merged into this one, whose cards still find it. */
  formerly?: { publicCode: string }[];
}

function codesOf(student: Coded): string[] {
  return [student, ...(student.formerly ?? [])].map(({ publicCode }) => publicCode);
}

/** The student who has this ID, or had it before a merge. */
export function findByCode<Student extends Coded>(
  students: Student[],
  publicCode: string,
): Student | undefined {
  return students.find((student) => codesOf(student).includes(publicCode));
}

/** The students whose ID holds the search, however its dash, spaces and capitals are typed. */
export function searchByCode<Student extends Coded>(
  students: Student[],
  search: string,
): Student[] {
  const wanted = bare(search);
  return students
    .filter((student) => codesOf(student).some((code) => code.replace('-', '').includes(wanted)))
    .sort((a, b) => (a.publicCode < b.publicCode ? -1 : 1));
}
