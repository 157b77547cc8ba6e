// The contract as types alone: importing from here adds nothing to a bundle.
import type { z } from 'zod';
import type { endpoints } from './endpoints';
import type { RouteName, Routes } from './routes';

export type * from './schemas/account';
export type * from './schemas/availability';
export type * from './schemas/bookings';
export type * from './schemas/checkouts';
export type * from './schemas/clubs';
export type * from './schemas/common';
export type * from './schemas/live';
export type * from './schemas/notifications';
export type * from './schemas/programs';
export type * from './schemas/shop';
export type * from './schemas/together';
export type * from './schemas/wallet';

type ParameterNames<Path> = Path extends `${infer Segment}/${infer Rest}`
  ? ParameterNames<Segment> | ParameterNames<Rest>
  : Path extends `:${infer Name}`
    ? Name
    : never;

type PathParameters<N extends RouteName> = Record<ParameterNames<Routes[N]['path']>, string>;

// zod types an object with no fields as one that forbids all, which would shut out the path's.
type Fields<T> = string extends keyof T ? unknown : T;

type Schemas<N extends RouteName> = (typeof endpoints)[N];

/** What a caller sends: path parameters and the query or body, in one object. */
export type Request<N extends RouteName> = PathParameters<N> & Fields<z.input<Schemas<N>['input']>>;

/** The request as a handler gets it: checked, tidied and with its defaults. */
export type Input<N extends RouteName> = PathParameters<N> & Fields<z.output<Schemas<N>['input']>>;

export type Reply<N extends RouteName> = z.output<Schemas<N>['output']>;
