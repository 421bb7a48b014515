import { accountSweeps } from './accounts';
import { callSweeps } from './calls';
import type { Sweep } from './core/handler';
import { matchingSweeps } from './matching';
import { newsSweeps } from './news';
import { safetySweeps } from './safety';

export const sweeps = {
  ...accountSweeps,
  ...callSweeps,
  ...matchingSweeps,
  ...newsSweeps,
  ...safetySweeps,
} satisfies Record<string, Sweep>;
