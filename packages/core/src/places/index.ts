export * from '../wording/places';
export * from './models';
export * from './payloads';
