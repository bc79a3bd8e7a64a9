import type { ItemOf, Kind, OutboxItem } from '@makerspace/sync/kinds/index';
import type { Outcome } from '@makerspace/sync/queue-items';
import type { ComponentType } from 'react';

import {
  OpenProject,
  ProjectHeading,
  ProjectLine,
  RetractionLine,
} from '@/components/projects/ProjectItemViews';

import { ChangeLine, MarkLine, NoteLine, OpenRegister, SessionHeading } from './RegisterItemViews';

/** How the sync screen shows one kind. A card takes its heading and link from its first item. */
interface ItemView<Item> {
  Heading: ComponentType<{ item: Item }>;
  Line: ComponentType<{ item: Item; result?: Outcome['result'] }>;
  /** A button that leads to where the item was made. */
  Open?: ComponentType<{ item: Item }>;
}

const VIEWS: { [Name in Kind]: ItemView<ItemOf<Name>> } = {
  mark: { Heading: SessionHeading, Line: MarkLine, Open: OpenRegister },
  note: { Heading: SessionHeading, Line: NoteLine, Open: OpenRegister },
  session: { Heading: SessionHeading, Line: ChangeLine, Open: OpenRegister },
  newcomer: { Heading: SessionHeading, Line: ChangeLine, Open: OpenRegister },
  withdrawal: { Heading: SessionHeading, Line: ChangeLine, Open: OpenRegister },
  project: { Heading: ProjectHeading, Line: ProjectLine, Open: OpenProject },
  projectRetraction: { Heading: ProjectHeading, Line: RetractionLine },
};

export function viewOf({ kind }: OutboxItem): ItemView<OutboxItem> {
  return VIEWS[kind] as ItemView<OutboxItem>;
}
