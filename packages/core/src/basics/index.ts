export * from '../wording/failures';
export * from './country';
export * from './failures';
export * from './geo';
export * from './limits';
export * from './money';
export * from './page';
