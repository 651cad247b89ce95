// The shape of one HTTP call. The server's routes, the app's client and the
// OpenAPI file are all made from these descriptions.

import type { z } from 'zod';

export type Access = 'anyone' | 'account' | 'pro' | 'moderator';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** With `:name` for each of `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Absent when the reply is an empty 204. */
  reply?: z.ZodType;
}

type InputPart<E> = keyof E & ('params' | 'query' | 'body');

/** What a caller passes. */
export type CallInput<E extends Endpoint> = {
  [Part in InputPart<E>]: z.input<E[Part]>;
};

/** What a route receives, checked and with defaults filled in. */
export type ParsedInput<E extends Endpoint> = {
  [Part in InputPart<E>]: z.output<E[Part]>;
};

export type Reply<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void;
