import * as z from 'zod/mini'
import { create } from 'zustand'
import type { Runtime } from '../services/runtime'

const templateSchema = z.object({ id: z.string(), label: z.string(), body: z.string() })
export type Template = z.infer<typeof templateSchema>

const stateSchema = z.object({ templates: z.array(templateSchema) })

/** A new phone starts with these, and the user may change or delete them like any other. */
const STARTERS: Template[] = [
  { id: 'tests', label: 'Run the tests', body: 'Run the tests, and fix what fails.' },
  { id: 'explain', label: 'Explain first', body: 'Explain your plan before you change anything.' },
  { id: 'commit', label: 'Commit', body: 'Commit this work with a clear message.' },
]

export const useTemplateStore = create<z.infer<typeof stateSchema>>(() => ({ templates: STARTERS }))

export function saveTemplate(template: Template) {
  useTemplateStore.setState(({ templates }) => ({
    templates: templates.some(({ id }) => id === template.id)
      ? templates.map((each) => (each.id === template.id ? template : each))
      : [...templates, template],
  }))
}

export function deleteTemplate(id: string) {
  useTemplateStore.setState(({ templates }) => ({
    templates: templates.filter((template) => template.id !== id),
  }))
}

export function startTemplates({ storage }: Runtime) {
  storage.bind(useTemplateStore, {
    key: 'templates',
    label: 'your templates',
    version: 1,
    schema: stateSchema,
    kind: 'user',
  })
}
