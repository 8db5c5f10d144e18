import * as z from 'zod/mini'

export const idSchema = z.string().check(z.minLength(1), z.maxLength(200))

/** Milliseconds since the epoch, on the helper's clock. */
export const timeSchema = z.number()

export const countSchema = z.int().check(z.nonnegative())

export const emptySchema = z.object({})

export const sessionRefSchema = z.object({ sessionId: idSchema })

/** UTF-16 offsets into a text, the end excluded. */
export const spanSchema = z.object({ start: countSchema, end: countSchema })
export type Span = z.infer<typeof spanSchema>

export const phoneRefSchema = z.object({ id: idSchema, name: z.string() })
export type PhoneRef = z.infer<typeof phoneRefSchema>

/** For what is parsed often. zod turns the schema into code when it is first used. */
export const compiled = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z.lazy(() => z.compile(schema))
