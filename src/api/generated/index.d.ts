export type { Options } from './sdk.gen';
export type { ClientOptions, Cursor, Decimal, Id, Limit, Problem, Role, Section } from './types.gen';
