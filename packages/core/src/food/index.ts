export * from '../wording/food';
export * from './cart';
export * from './hours';
export * from './limits';
export * from './models';
export * from './payloads';
export * from './time-of-day';
