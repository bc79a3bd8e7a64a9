import type { HubTexts } from '@makerspace/domain/texts/schemas';

export interface BulletinRow {
  id: string;
  hubId: string;
  /** A `NotificationContent` that names no child, as JSON. */
  content: string;
  createdAt: number;
  /** From then on its news is stale, and is not texted. */
  expiresAt: number;
}

/** Its number and words are read from its notification when it is sent, and go when that does. */
export interface TextRow {
  id: string;
  hubId: string;
  notificationId: string | null;
  status: 'queued' | 'sent' | 'failed';
  cause: HubTexts['failures'][number]['cause'] | null;
  queuedAt: number;
  /** When it took a place under the daily cap. */
  countedAt: number | null;
}

export interface TextTables {
  bulletins: BulletinRow;
  texts: TextRow;
  textRefusals: { userId: string };
}
