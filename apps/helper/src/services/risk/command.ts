import type { Findings } from './findings'
import { Budget } from './shell/limits'
import { runProgram } from './shell/program'
import { Scope } from './shell/scope'
import { wholeSource } from './shell/source'
import { Traces } from './shell/traces'
import { runScript } from './shell/walk'
import type { Place } from './subject'
import { findTool } from './tools'

const knows = (program: string) => findTool(program) !== undefined

/** Rates a shell command as text. An `open` one may be followed by any further arguments. */
export function rateCommand(text: string, place: Place, findings: Findings, open = false): void {
  const review = {
    place,
    findings,
    budget: new Budget(),
    traces: new Traces(),
    open,
    knows,
    runProgram,
    runScript,
  }
  const site = { source: wholeSource(text), pos: 0, end: text.length }
  runScript({ text, origin: 'typed', site }, new Scope(review, place.cwd), null)
}
