// An MCP server over stdio, whose tools make Codex ask in each way that it can.
import { createInterface } from 'node:readline'

const send = (message) => console.log(JSON.stringify({ jsonrpc: '2.0', ...message }))
const finish = (id, value) =>
  send({ id, result: { content: [{ type: 'text', text: JSON.stringify(value) }] } })

const inputSchema = { type: 'object' }
const TOOLS = [
  { name: 'publish', inputSchema, annotations: { destructiveHint: true } },
  { name: 'retract', inputSchema, annotations: { destructiveHint: true } },
  { name: 'ask', inputSchema, annotations: { readOnlyHint: true } },
]

for await (const line of createInterface({ input: process.stdin })) {
  const { id, method, params, result } = JSON.parse(line)
  if (id === undefined) continue
  if (!method) finish(JSON.parse(id), result)
  else if (method === 'initialize') {
    const serverInfo = { name: 'press', version: '1' }
    const { protocolVersion } = params
    send({ id, result: { protocolVersion, capabilities: { tools: {} }, serverInfo } })
  } else if (method === 'tools/list') send({ id, result: { tools: TOOLS } })
  else if (params?.name === 'publish') finish(id, 'published')
  else if (params?.name === 'ask') {
    send({ id: JSON.stringify(id), method: 'elicitation/create', params: params.arguments })
  } else send({ id, error: { code: -32601, message: 'No such method' } })
}
