import type { Sweep } from '../core/handler';
import { refreshNews } from './refreshNews';

export const newsSweeps = {
  refreshNews: {
    schedule: 'every 30 minutes',
    run: context => refreshNews(context, context.feeds),
  },
} satisfies Record<string, Sweep>;
