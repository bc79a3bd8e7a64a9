import type { Method } from './declare';
import type { AddressOf, OptionalIfEmpty, RouteName } from './types';

declare const checked: unique symbol;
/** A path below `/api`, with its query, that was made from a declared route. */
export type ApiPath = string & { [checked]: true };

export interface Address {
  params?: Record<string, unknown>;
  query?: object;
}

export function methodOf(name: RouteName): Method {
  return name.slice(0, name.indexOf(' ')) as Method;
}

export function patternOf(name: RouteName): string {
  return name.slice(name.indexOf(' ') + 1);
}

/** For code that serves every route. A caller that names its route uses `pathOf`. */
export function fillPath(name: RouteName, { params = {}, query = {} }: Address = {}): ApiPath {
  const encode = (value: unknown): string => encodeURIComponent(String(value));
  const path = patternOf(name).replace(/:(\w+)/g, (_, param: string) => encode(params[param]));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encode(value)}`);
  return (pairs.length ? `${path}?${pairs.sort().join('&')}` : path) as ApiPath;
}

export function pathOf<Name extends RouteName>(
  name: Name,
  ...[address]: OptionalIfEmpty<AddressOf<Name>>
): ApiPath {
  return fillPath(name, address as Address | undefined);
}
