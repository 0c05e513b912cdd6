export * from './activity';
export * from './chat';
export * from './item';
export * from './itemRecords';
export * from './notification';
export * from './organization';
export * from './project';
export * from './settings';
