import { expect, test } from 'vitest';
import { ERASURE_DELAY_DAYS } from '@splitstep/shared/api/values';
import bundledDocuments from '../../../mobile/src/i18n/legalDocuments.json';
import { readDocuments } from '../readDocuments';

const documents = readDocuments();

const countParagraphs = ({ sections }) => sections.map(({ paragraphs }) => paragraphs.length);

test('the app bundles the current notices (regenerate with `npm run legal`)', () => {
  expect(bundledDocuments).toEqual(documents);
});

test.each(['privacy', 'deletion'])('the Spanish %s notice has every English paragraph', (name) => {
  expect(countParagraphs(documents.es[name])).toEqual(countParagraphs(documents.en[name]));
});

test('the deletion notice states ERASURE_DELAY_DAYS', () => {
  expect(documents.en.deletion.summary).toContain(`${ERASURE_DELAY_DAYS} days`);
  expect(documents.es.deletion.summary).toContain(`${ERASURE_DELAY_DAYS} días`);
});
