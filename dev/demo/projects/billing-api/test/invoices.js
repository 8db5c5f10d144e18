import assert from 'node:assert/strict'
import { test } from 'node:test'
import { dueDate } from '../src/due-date.js'

test('due date 1', () => assert.equal(dueDate('2027-03-01'), '2027-03-31'))
test('due date 2', () => assert.equal(dueDate('2027-12-15'), '2028-01-14'))
test('due date 2 again', () => assert.equal(dueDate('2027-12-15'), '2028-01-14'))
