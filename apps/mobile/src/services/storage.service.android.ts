import { asyncStorage } from './async-storage';
import { createSqliteStorage } from './sqlite-storage';

/** Android's AsyncStorage deletes its database, and so the queue, if it once fails to open it. */
export const storage = createSqliteStorage('records.db', asyncStorage);
