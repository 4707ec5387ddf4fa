export * from '../wording/routing';
export * from './basemap';
export * from './models';
export * from './payloads';
export * from './rush-hours';
