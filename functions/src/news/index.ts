import { refreshNews } from './refreshNews';

export const newsSweeps = {
  refreshNews: { schedule: 'every 30 minutes', run: refreshNews },
};
