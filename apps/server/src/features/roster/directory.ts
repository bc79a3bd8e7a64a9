import type { Lookalike } from '@makerspace/domain/roster/schemas';

import { type Hasher, isNameKey, type KeyedEntry } from './keys';

/** A student whom the hub already has. */
export interface Known {
  id: string;
  publicCode: string;
  avatarKey: string;
  /** The IDs of children who were merged into this one. */
  formerCodes?: string[];
  /** Hashes of every name and phone number that a roster has given for this child. */
  keys: string[];
  guardians: { id: string; phone: string }[];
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

/** More could not be told apart on a phone. A student ID in the row can name any child. */
const MAX_LOOKALIKES = 8;

const isClaimed = (child: Child): boolean => child.entries.length > 0;

function file(index: Map<string, Child[]>, key: string, child: Child): void {
  const children = index.get(key);
  if (children) children.push(child);
  else index.set(key, [child]);
}

/** The hub's children and the file's, indexed so that no row costs more in a larger hub. */
export class Directory {
  private readonly byCode = new Map<string, Child>();
  /** By the hash of a name or of a guardian's number. */
  private readonly byKey = new Map<string, Child[]>();
  private readonly rowsByName = new Map<string, number>();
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
      for (const nameKey of known.keys.filter(isNameKey)) file(this.byKey, nameKey, child);
      for (const phoneKey of this.guardianKeys(child)) {
        file(this.byKey, phoneKey, child);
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

  /** Finds the children who have a row's name or one of its guardians, and no row as of now. */
  lookalikeFinder(): (entry: KeyedEntry) => Child[] {
    const unclaimed = new Map(
      [...this.byKey].map(([key, all]) => [
        key,
        all.filter((child) => !isClaimed(child)).slice(0, MAX_LOOKALIKES),
      ]),
    );
    return ({ nameKey, phones }) => {
      const keys = [...phones.map((phone) => this.phoneKey(phone)), nameKey];
      return [...new Set(keys.flatMap((key) => unclaimed.get(key) ?? []))].slice(0, MAX_LOOKALIKES);
    };
  }

  describe({ known }: Child, { nameKey }: KeyedEntry): Lookalike | undefined {
    if (!known) return undefined;
    const { publicCode, avatarKey, keys, guardians } = known;
    const phones = guardians.map(({ phone }) => phone);
    return { publicCode, avatarKey, hasSameName: keys.includes(nameKey), phones };
  }

  knowsGuardianOf({ phones }: KeyedEntry): boolean {
    return phones.some((phone) => this.byKey.has(this.phoneKey(phone)));
  }

  rowWithName({ nameKey }: KeyedEntry): number | undefined {
    return this.rowsByName.get(nameKey);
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
    if (entry.isNamed) this.rowsByName.set(entry.nameKey, entry.row);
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
    const present = (known?.guardians ?? []).map(({ phone }) => this.phoneKey(phone));
    return new Set([...present, ...[...keys].filter((key) => !isNameKey(key))]);
  }

  private phoneKey(phone: string): string {
    const key = this.phoneKeys.get(phone) ?? this.hash('phone', phone);
    this.phoneKeys.set(phone, key);
    return key;
  }
}
