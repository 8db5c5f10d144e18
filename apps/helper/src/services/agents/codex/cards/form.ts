import { Refusal, type Answer, type Question } from '@farnod/shared/schema'
import * as z from 'zod/mini'

const limit = z.nullish(z.number())
const names = z.nullish(z.array(z.string()))
const titled = z.nullish(z.array(z.object({ const: z.string(), title: z.string() })))

const fieldSchema = z.object({
  type: z.enum(['string', 'number', 'integer', 'boolean', 'array']),
  title: z.nullish(z.string()),
  description: z.nullish(z.string()),
  enum: names,
  enumNames: names,
  oneOf: titled,
  items: z.nullish(z.object({ enum: names, anyOf: titled })),
  minimum: limit,
  maximum: limit,
  minLength: limit,
  maxLength: limit,
  minItems: limit,
  maxItems: limit,
})
type Field = z.infer<typeof fieldSchema>

/** The flat forms that an MCP server may ask to have filled in. */
export const formSchema = z.object({
  properties: z.record(z.string(), fieldSchema),
  required: names,
})
type Form = z.infer<typeof formSchema>

function valuesByLabel(field: Field): Map<string, string | boolean> {
  if (field.type === 'boolean') return new Map(Object.entries({ True: true, False: false }))
  const plain = field.enum ?? field.items?.enum ?? []
  const offered =
    field.oneOf ??
    field.items?.anyOf ??
    plain.map((value, index) => ({ const: value, title: field.enumNames?.[index] ?? value }))
  const distinct = new Set(offered.map(({ title }) => title)).size === offered.length
  return new Map(
    offered.map(({ title, const: value }) => [distinct ? title : `${title} (${value})`, value]),
  )
}

export function formQuestions({ properties, required }: Form): Question[] {
  return Object.entries(properties).map(([name, field], position) => {
    const labels = [...valuesByLabel(field).keys()]
    const title = field.title || name
    return {
      id: String(position),
      header: field.description ? title : null,
      text: field.description || title,
      choices: labels.map((label) => ({ label, description: null })),
      pick: field.type === 'array' ? 'many' : 'one',
      freeText: labels.length > 0 ? 'none' : 'plain',
      required: required?.includes(name) ?? false,
    }
  })
}

function readValue(name: string, field: Field, reply: string[]): unknown {
  const needs = (what: string) =>
    new Refusal('bad_request', `"${field.title || name}" needs ${what}.`)
  const keepWithin = (size: number, min: Field['minimum'], max: Field['maximum'], unit = '') => {
    if (size < (min ?? -Infinity)) throw needs(`at least ${min}${unit}`)
    if (size > (max ?? Infinity)) throw needs(`at most ${max}${unit}`)
  }
  const values = valuesByLabel(field)
  const [text = ''] = reply

  if (field.type === 'array') {
    keepWithin(reply.length, field.minItems, field.maxItems, ' of the choices')
    return reply.map((label) => values.get(label) ?? label)
  }
  if (values.size > 0) return values.get(text)
  if (field.type === 'string') {
    keepWithin([...text].length, field.minLength, field.maxLength, ' characters')
    return text
  }
  const number = Number(text)
  if (!text.trim() || !Number.isFinite(number)) throw needs('a number, such as 12')
  if (field.type === 'integer' && !Number.isSafeInteger(number)) throw needs('a whole number')
  keepWithin(number, field.minimum, field.maximum)
  return number
}

export function formContent({ properties }: Form, replies: NonNullable<Answer['replies']>) {
  return Object.fromEntries(
    Object.entries(properties).flatMap(([name, field], position) => {
      const reply = replies[position] ?? []
      return reply.length > 0 ? [[name, readValue(name, field, reply)]] : []
    }),
  )
}
