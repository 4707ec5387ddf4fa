export * from '../wording/orders';
export * from './events';
export * from './models';
export * from './payloads';
export * from './pings';
export * from './steps';
