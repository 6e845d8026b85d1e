import { z } from 'zod';

export const sourceNameSchema = z
  .string()
  .trim()
  .regex(/^\P{Cc}{1,100}$/u, 'must be one line of 1 to 100 characters');
