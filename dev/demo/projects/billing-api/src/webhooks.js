export async function deliver(event, post) {
  const response = await post(event)
  return { delivered: response.ok, attempts: 1 }
}
