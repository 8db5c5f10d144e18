export * from './duration'
export * from './reveal'
export * from './size'
export * from './wording'
