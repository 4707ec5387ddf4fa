export * from './models';
export * from './price';
