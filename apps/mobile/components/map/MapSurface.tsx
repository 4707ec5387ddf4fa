export { NativeMap as MapSurface } from './NativeMap';
