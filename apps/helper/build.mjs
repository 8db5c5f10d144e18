import { bundleHelper } from './bundle.mjs'

await bundleHelper(`${import.meta.dirname}/src/main.ts`, `${import.meta.dirname}/dist/farnod.mjs`)
