import calls from './calls.json';
import core from './core.json';
import friends from './friends.json';
import guide from './guide.json';
import news from './news.json';
import safety from './safety.json';

export const en = {
  ...core,
  ...calls,
  ...friends,
  ...guide,
  ...news,
  ...safety,
  errors: { ...core.errors, ...calls.errors, ...friends.errors, ...guide.errors, ...safety.errors },
};
