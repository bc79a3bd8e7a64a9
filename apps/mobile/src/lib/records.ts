interface Identified {
  id: string;
}

/** Each saved record takes the place of the one with its id, or else joins the end. */
export function withRecords<Item extends Identified>(
  items: Item[],
  saved: NoInfer<Item>[],
): Item[] {
  return [...new Map([...items, ...saved].map((item) => [item.id, item])).values()];
}

/** Changes one record, if it is listed. */
export function withFields<Item extends Identified>(
  items: Item[],
  fields: Identified & NoInfer<Partial<Item>>,
): Item[] {
  return items.map((item) => (item.id === fields.id ? { ...item, ...fields } : item));
}

export function withoutRecord<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
