// What the declarations in routes.ts mean to a caller and to a handler.
import type * as z from 'zod';

import type { Routes } from './routes';

export type RouteName = keyof Routes;

type Having<Shape> = { [Name in RouteName]: Routes[Name] extends Shape ? Name : never }[RouteName];
export type DownloadRoute = Having<{ reply: 'file' }>;
export type UploadRoute = Having<{ body: 'file' }>;
export type JsonRoute = Exclude<RouteName, DownloadRoute>;
export type ReadRoute = Extract<JsonRoute, `GET ${string}`>;

type Part = 'query' | 'body' | 'reply';
type SchemaOf<Name extends RouteName, Key extends Part> =
  Routes[Name] extends Record<Key, infer Schema extends z.ZodType> ? Schema : z.ZodUndefined;

type ParamNames<Path extends string> = Path extends `${string}/:${infer Rest}`
  ? Rest extends `${infer Param}/${infer Tail}`
    ? Param | ParamNames<`/${Tail}`>
    : Rest
  : never;

export type ParamsOf<Name extends RouteName> = {
  [Param in ParamNames<Name>]: Routes[Name] extends { params: Record<Param, infer Schema> }
    ? z.output<Schema>
    : string;
};
export type QueryOf<Name extends RouteName> = z.output<SchemaOf<Name, 'query'>>;
export type BodyOf<Name extends RouteName> = z.output<SchemaOf<Name, 'body'>>;
export type ReplyOf<Name extends RouteName> = Routes[Name] extends { reply: z.ZodType }
  ? z.output<SchemaOf<Name, 'reply'>>
  : void;

/** A caller may send a value as it is typed, or as its schema has parsed it. */
type Sendable<Schema> = z.input<Schema> | z.output<Schema>;

type Field<Key extends string, Value> = undefined extends Value
  ? Partial<Record<Key, Value>>
  : object extends Value
    ? Partial<Record<Key, Value>>
    : Record<Key, Value>;

export type AddressOf<Name extends RouteName> = Field<
  'params',
  [ParamNames<Name>] extends [never] ? undefined : ParamsOf<Name>
> &
  Field<'query', Sendable<SchemaOf<Name, 'query'>>>;

export type InputOf<Name extends RouteName> = AddressOf<Name> &
  Field<'body', Name extends UploadRoute ? FormData : Sendable<SchemaOf<Name, 'body'>>>;

/** An argument that may be left out when it has no required field. */
export type OptionalIfEmpty<Input> = object extends Input ? [input?: Input] : [input: Input];
