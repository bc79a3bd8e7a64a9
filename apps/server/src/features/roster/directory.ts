import { type Hasher, isNameKey, type KeyedEntry } from './keys';

/** A student whom the hub already has. */
export interface Known {
  id: string;
  publicCode: string;
  /** The IDs of children who were merged into this one. */
  formerCodes?: string[];
  /** Hashes of every name and phone number that a roster has given for this child. */
  keys: string[];
  phones: string[];
  /** Withdrawn enrolments too, so that an old file does not undo a withdrawal. */
  courseIds: string[];
}

/** A child, with the rows found for them so far and what those rows add. */
export interface Child {
  known: Known | null;
  entries: KeyedEntry[];
  keys: Set<string>;
  newPhones: string[];
  newCourseIds: Set<string>;
}

const isClaimed = (child: Child): boolean => child.entries.length > 0;

function file(index: Map<string, Child[]>, key: string, child: Child): void {
  const children = index.get(key);
  if (children) children.push(child);
  else index.set(key, [child]);
}

/** The hub's children and the file's, indexed so that no row costs more in a larger hub. */
export class Directory {
  private readonly byCode = new Map<string, Child>();
  private readonly byPhone = new Map<string, Child[]>();
  private readonly byNameAndPhone = new Map<string, Child[]>();
  private readonly phoneKeys = new Map<string, string>();

  constructor(
    students: Known[],
    private readonly hash: Hasher,
  ) {
    for (const known of students) {
      const child = this.newChild(known);
      for (const code of [known.publicCode, ...(known.formerCodes ?? [])])
        this.byCode.set(code, child);
      for (const phoneKey of this.guardianKeys(child)) {
        file(this.byPhone, phoneKey, child);
        for (const nameKey of known.keys.filter(isNameKey)) {
          file(this.byNameAndPhone, nameKey + phoneKey, child);
        }
      }
    }
  }

  newChild(known: Known | null = null): Child {
    const keys = new Set(known?.keys);
    return { known, keys, entries: [], newPhones: [], newCourseIds: new Set() };
  }

  withId({ publicCode }: KeyedEntry): Child | undefined {
    return this.byCode.get(publicCode ?? '');
  }

  /** The child with the row's name and one of its guardians. Nameless rows never share a child. */
  namesake(entry: KeyedEntry): Child | undefined {
    const all = this.namesakes(entry);
    return all.find((child) => !isClaimed(child)) ?? (entry.isNamed ? all[0] : undefined);
  }

  /** A child of one of the row's guardians, for whom the file has no row. */
  missingSibling(entry: KeyedEntry): Known | undefined {
    for (const phone of entry.phones) {
      const family = this.byPhone.get(this.phoneKey(phone)) ?? [];
      for (let last = family.at(-1); last; last = family.at(-1)) {
        if (last.known && !isClaimed(last)) return last.known;
        family.pop();
      }
    }
    return undefined;
  }

  /**
   * Whether a row is about someone else than the child whose ID it carries. A corrected name or a
   * new number is in order, but a sibling's name is not, nor is a row with nothing in common.
   */
  contradicts(child: Child, entry: KeyedEntry): boolean {
    if (entry.isNamed && child.keys.has(entry.nameKey)) return false;
    if (entry.isNamed && this.namesakes(entry).length > 0) return true;
    const guardians = this.guardianKeys(child);
    if (guardians.size === 0 || entry.phones.length === 0) return false;
    return !entry.phones.some((phone) => guardians.has(this.phoneKey(phone)));
  }

  wasGiven(child: Child, phone: string): boolean {
    return child.keys.has(this.phoneKey(phone));
  }

  record(child: Child, entry: KeyedEntry): void {
    child.entries.push(entry);
    if (entry.isNamed || !entry.publicCode) child.keys.add(entry.nameKey);
    for (const phoneKey of entry.phones.map((phone) => this.phoneKey(phone))) {
      child.keys.add(phoneKey);
      if (entry.isNamed) file(this.byNameAndPhone, entry.nameKey + phoneKey, child);
    }
  }

  private namesakes({ nameKey, phones }: KeyedEntry): Child[] {
    return phones.flatMap((phone) => this.byNameAndPhone.get(nameKey + this.phoneKey(phone)) ?? []);
  }

  /** Present and former guardians, since a family may have changed its number in the app. */
  private guardianKeys({ known, keys }: Child): Set<string> {
    const present = (known?.phones ?? []).map((phone) => this.phoneKey(phone));
    return new Set([...present, ...[...keys].filter((key) => !isNameKey(key))]);
  }

  private phoneKey(phone: string): string {
    const key = this.phoneKeys.get(phone) ?? this.hash('phone', phone);
    this.phoneKeys.set(phone, key);
    return key;
  }
}
