export function importStock(csv) {
  const products = []
  for (const line of csv.trim().split('\n').slice(1)) {
    const [sku, count] = line.split(',')
    const known = products.find((product) => product.sku === sku)
    if (known) known.count += Number(count)
    else products.push({ sku, count: Number(count) })
  }
  return products
}
