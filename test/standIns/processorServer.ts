import cors from 'cors';
import express from 'express';
import { serveOnFreePort } from '../support/serveOnFreePort';
import type { LocalProcessor } from './localProcessor';

const RESTORED_RECEIPTS = 20;

/** The processor as an app reaches it, through `createLocalBilling`. */
export function createProcessorRoutes(processor: LocalProcessor) {
  const receipts = new Set<string>();
  return express()
    .use(cors())
    .get('/clubs/:clubId/products', (request, response) => {
      response.json(processor.listProducts(request.params.clubId));
    })
    .post('/products/:productId/purchase', (request, response) => {
      const result = processor.purchase(request.params.productId);
      if (result.status === 'approved') receipts.add(result.receipt);
      response.json(result);
    })
    .get('/receipts', (_request, response) => {
      response.json([...receipts].slice(-RESTORED_RECEIPTS));
    });
}

export const serveProcessor = (processor: LocalProcessor) =>
  serveOnFreePort(createProcessorRoutes(processor));
