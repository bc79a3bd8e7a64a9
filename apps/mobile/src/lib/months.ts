import { addDays, type Day } from '@makerspace/domain/time';

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

export const firstOfNextMonth = (day: Day): Day => firstOfMonth(addDays(firstOfMonth(day), 31));
