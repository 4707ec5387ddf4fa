export * from './events';
export * from './models';
export * from './payloads';
export * from './steps';
