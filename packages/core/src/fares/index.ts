export * from '../wording/fares';
export * from './models';
export * from './outline';
export * from './payloads';
export * from './price';
export * from './speeds';
export * from './starting';
