import { afterAll } from 'vitest';
import { createLocalBilling } from '../../standIns/localBilling';
import { createLocalProcessor } from '../../standIns/localProcessor';
import { serveProcessor } from '../../standIns/processorServer';
import {
  describeBillingContract,
  describeGatewayContract,
  type ProcessorFixture,
} from './paymentContract';

const processor = createLocalProcessor();
const processorServer = await serveProcessor(processor);
afterAll(() => processorServer.close());

const fixture: ProcessorFixture = {
  gateway: processor.gateway,
  billing: createLocalBilling(processorServer.url),
  declineNextCharge: async () => processor.declineNext(),
  listTransactions: async (clubId) => processor.books(clubId),
};

describeGatewayContract(fixture);
describeBillingContract(fixture);
