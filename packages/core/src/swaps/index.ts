export * from './products/shelfKind';
