import { z } from 'zod';
import { nothing } from './common';

export const systemEndpoints = {
  getHealth: { input: nothing, output: z.object({ status: z.literal('ok') }) },
  getOpenApi: { input: nothing, output: z.looseObject({ openapi: z.string() }) },
};
