import { mountApp } from './mount-app'

void mountApp({})
