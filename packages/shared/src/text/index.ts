export * from './duration'
export * from './reveal'
export * from './wording'
