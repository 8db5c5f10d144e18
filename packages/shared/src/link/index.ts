export * from './channel'
export * from './envelope'
export * from './limits'
export * from './table'
