export * from './accounts';
export * from './chat';
export * from './items';
export * from './notifications';
export * from './organization';
export * from './projects';
export * from './queries';
