export * from './encodeWav';
export * from './errors';
export * from './languages';
export * from './limits';
export * from './numbers';
export * from './phrases';
export * from './requests';
export * from './responses';
