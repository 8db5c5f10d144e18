import { charge, sendReceipt } from './payments.js'

function readForm(fields) {
  return {
    id: fields.id,
    email: fields.email,
    postcode: fields.postcode,
    total: Number(fields.total),
  }
}

export async function submit(fields, basket) {
  const input = readForm(fields)
  const order = { ...input }

  if (order.total > 0) {
    charge(order)
    sendReceipt(order.email, order.id)
    basket.clear()
  }
  return order
}
