import { expect, test } from 'vitest';
import { matchName } from './match-name.ts';

const NAMES = [
  'backend',
  'Backend tests',
  'front-end',
  'auth',
  'API v2',
  'cache',
  'Fix the login page',
  'Session 1',
  'Session 11',
  'SQLite',
  'PostgreSQL',
  'démo',
  '项目',
  'Docs site',
  'Docs search',
];

test.each([
  ['back end', ['backend']],
  ['Front end.', ['front-end']],
  ['back-end test', ['Backend tests']],
  ['oath', ['auth']],
  ['cash', ['cache']],
  ['A.P.I. V two', ['API v2']],
  ['log in', ['Fix the login page']],
  ['session one', ['Session 1']],
  ['sequel light', ['SQLite']],
  ['Postgres', ['PostgreSQL']],
  ['demo', ['démo']],
  ['项目', ['项目']],
  ['docks', ['Docs site', 'Docs search']],
  ['TypeScript', []],
  ['the', []],
  ['a backend that uses Postgres', []],
  ['...', []],
])('matches %j to %j', (spokenName, expected) => {
  expect(matchName(spokenName, NAMES, (name) => name).items).toEqual(expected);
});

test.each([
  ['billing', 'Billing', true],
  ['the billing session', 'Billing', true],
  ['session billing', 'Billing', true],
  ['the login session', 'Fix the login page', true],
  ['login', 'Fix the login page', false],
  ['the REST API', 'REST API', false],
  ['Rust', 'REST API', false],
  ['the belling session', 'Billing', false],
])('matches %j to %j with isCertain %j', (spokenName, expectedName, isCertain) => {
  const names = ['Billing', 'REST API', 'Fix the login page'];
  expect(matchName(spokenName, names, (name) => name)).toEqual({
    items: [expectedName],
    isCertain,
  });
});
