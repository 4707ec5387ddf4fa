import 'reflect-metadata';

export * from './accounts';
export * from './basics';
export * from './fares';
export * from './food';
export * from './input';
export * from './orders';
export * from './places';
export * from './routing';
