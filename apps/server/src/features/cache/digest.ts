import { NIL, v5 as uuidOf } from 'uuid';

export function digestOf(content: string | Buffer): string {
  return uuidOf(content, NIL).slice(-12);
}
