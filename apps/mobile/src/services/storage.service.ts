/** For iOS, where AsyncStorage keeps its files out of backups, and so the device id on one phone. */
export { asyncStorage as storage } from './async-storage';
