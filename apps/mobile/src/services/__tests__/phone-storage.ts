import { storage } from '../storage.service';

export async function clearStorage() {
  await storage.remove(await storage.keys(''));
}
