export * from '../wording/accounts';
export * from './models';
export * from './payloads';
