// What the phone and the server must agree on: schemas and pure rules. No I/O.

export * from './contract/client';
export * from './contract/endpoint';
export * from './contract/endpoints';
export * from './contract/live';
export * from './rules/ageing';
export * from './rules/distance';
export * from './rules/headsUp';
export * from './rules/holidays';
export * from './rules/schedule';
export * from './schemas/account';
export * from './schemas/alerts';
export * from './schemas/billing';
export * from './schemas/bridge';
export * from './schemas/common';
export * from './schemas/errors';
export * from './schemas/health';
export * from './schemas/history';
export * from './schemas/reports';
export * from './schemas/status';
export * from './schemas/vessels';
export * from './time/localTime';
export * from './time/moment';
export * from './time/units';
export * from './words/calendar';
export * from './words/schedule';
