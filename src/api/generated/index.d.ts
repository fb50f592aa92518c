export type { Options } from './sdk.gen';
export type { AuditEntry, ClientOptions, ConnectionKind, Credentials, Cursor, Decimal, DeviceBinding, Employee, Facility, Id, Limit, Location, Plan, Problem, Profile, Role, Section, Session, Store, StoreInput, StoreList, TimeOfDay, WeightBarcodeLayout } from './types.gen';
