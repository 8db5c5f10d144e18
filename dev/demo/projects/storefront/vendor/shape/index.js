export const shape = (rules) => ({
  parse(input) {
    for (const [field, { test, message }] of Object.entries(rules)) {
      if (!test(input[field])) throw Object.assign(new Error(message), { field })
    }
    return input
  },
})
