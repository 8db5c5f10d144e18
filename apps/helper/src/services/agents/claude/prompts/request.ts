import * as z from 'zod/mini'
import { toolInputSchema } from '../tools'

/** The input of Claude Code's PermissionRequest hook. */
export const permissionRequestSchema = z.object({
  transcript_path: z.string(),
  cwd: z.string(),
  session_root_dir: z.optional(z.string()),
  permission_mode: z.optional(z.string()),
  tool_name: z.string(),
  tool_input: toolInputSchema,
  permission_suggestions: z.catch(z.array(z.unknown()), []),
  agent_id: z.optional(z.string()),
  agent_type: z.optional(z.string()),
})
export type PermissionRequest = z.infer<typeof permissionRequestSchema>

/**
 * Whether this could be a removal that auto mode lets only the keyboard allow. Under an `ask` rule
 * a removal looks the same, and differs only in that its dialog shows while the hook waits.
 */
export function mayBeGuardedRemoval(request: PermissionRequest): boolean {
  const { command } = request.tool_input
  return (
    request.permission_mode === 'auto' &&
    request.permission_suggestions.length === 0 &&
    typeof command === 'string' &&
    /\brm(dir)?\b/.test(command)
  )
}
