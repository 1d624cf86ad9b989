import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDuration } from './parser.ts';

test('parses one unit', () => {
  assert.equal(parseDuration('5m'), 300);
});

test('adds up several units', () => {
  assert.equal(parseDuration('1h30m'), 5400);
});
