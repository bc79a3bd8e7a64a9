/** A browser has no keychain, so its tokens lie with its other records. */
export { storage as secrets } from './storage.service';
