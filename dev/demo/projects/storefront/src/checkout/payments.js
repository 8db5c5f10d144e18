export const ledger = []

export async function charge(order) {
  ledger.push({ kind: 'charge', order: order.id, cents: order.total })
}

export async function sendReceipt(email, orderId, options = {}) {
  ledger.push({ kind: 'receipt', order: orderId, email, ...options })
}
