import { expect, test } from 'vitest';
import { errorStatus } from '@splitstep/shared/api/errors';
import { routeNames } from '@splitstep/shared/api/routes';
import { getOpenApi } from '../openApi';

const { paths, components } = getOpenApi();

test('the reference describes every call, the live channel and every error', () => {
  const operations = Object.values(paths).flatMap(Object.values);
  const events = components.schemas.LiveEvent.oneOf.flatMap((one) => one.properties.type.enum);

  expect(operations.map((one) => one.operationId).sort()).toEqual(
    [...routeNames, 'watchClub'].sort(),
  );
  expect(operations.filter((one) => !one.summary)).toEqual([]);
  expect(events).toEqual(expect.arrayContaining(['ready', 'slots', 'changed']));
  expect(components.schemas.Error.properties.error.properties.code.enum).toEqual(
    Object.keys(errorStatus),
  );
});

test('a call shows its parameters, retry key, body and reply', () => {
  const { parameters, requestBody, responses, security } = paths['/clubs/{clubId}/bookings'].post;
  const schemaOf = ({ content }) => content['application/json'].schema;

  expect(security).toEqual([{ bearer: [] }]);
  expect(parameters.map(({ name }) => name)).toEqual(['clubId', 'idempotency-key']);
  expect(schemaOf(requestBody).required).toEqual(expect.arrayContaining(['courtId', 'start']));
  expect(schemaOf(responses[201]).properties.booking.$ref).toBe('#/components/schemas/Booking');
  expect(components.schemas.Booking.properties.start.format).toBe('date-time');
});
