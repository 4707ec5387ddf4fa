export * from './colours';
export * from './shape';
export { textRoom } from './textSize';
export * from './type';
