import type * as z from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface RouteSpec {
  /** Only for path parameters that are not ids. */
  params?: Record<string, z.ZodType>;
  query?: z.ZodType;
  /** `file` is multipart, with one field of that name. */
  body?: z.ZodType | 'file';
  /** `file` is anything but JSON. A route with no reply answers 204. */
  reply?: z.ZodType | 'file';
  /** The route answers 201. */
  creates?: true;
  /** The route needs no token. */
  public?: true;
}

/** Each key is a method and a path below `/api`, such as `GET /courses/:id`. */
export type RouteTable = Record<`${Method} /${string}`, RouteSpec>;
