import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readDocuments } from './readDocuments';

const outputPath = join(import.meta.dirname, '../../mobile/src/i18n/legalDocuments.json');

writeFileSync(outputPath, JSON.stringify(readDocuments(), null, 2));
