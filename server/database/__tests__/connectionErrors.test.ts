import { DatabaseError } from 'pg';
import { expect, test } from 'vitest';
import { describeConnectionError } from '../connectionErrors';

const DATABASE_URL = 'postgres://desk:secret@db.example/splitstep';

const createDatabaseError = (code, message) =>
  Object.assign(new DatabaseError(message, 0, 'error'), { code });

test.each([
  [createDatabaseError('28P01', 'password authentication failed'), 'refused the login'],
  [createDatabaseError('28000', 'role "desk" does not exist'), 'refused the login'],
  [new Error('SASL: client password must be a string'), 'refused the login'],
  [createDatabaseError('42501', 'permission denied to create database'), 'grant the privilege'],
  [Object.assign(new AggregateError([]), { code: 'ECONNREFUSED' }), 'cannot be reached'],
])('%s is described as "%s"', (error, expectedText) => {
  expect(describeConnectionError(error, DATABASE_URL)).toContain(expectedText);
});
