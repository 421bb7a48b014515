import { NEWS_CATEGORIES, type Lean, type NewsCategory } from '../../../domain/news/categories';

interface Publisher {
  name: string;
  lean: Lean | null;
  feedUrls: Partial<Record<NewsCategory, string>>;
}

export interface Feed {
  publisher: string;
  lean: Lean | null;
  category: NewsCategory;
  url: string;
}

// Leans are the AllSides Media Bias Ratings (allsides.com) of July 2024, with centre-left counted
// as left and centre-right as right. Null means unrated. docs/news.md lists the sources.
const PUBLISHERS: Publisher[] = [
  {
    name: 'The Guardian',
    lean: 'left',
    feedUrls: {
      general: 'https://www.theguardian.com/world/rss',
      music: 'https://www.theguardian.com/music/rss',
      travel: 'https://www.theguardian.com/uk/travel/rss',
      nature: 'https://www.theguardian.com/environment/climate-crisis/rss',
    },
  },
  {
    name: 'The New York Times',
    lean: 'left',
    feedUrls: {
      general: 'https://rss.nytimes.com/services/xml/rss/nyt/HomePage.xml',
      food: 'https://rss.nytimes.com/services/xml/rss/nyt/DiningandWine.xml',
    },
  },
  {
    name: 'CBS News',
    lean: 'left',
    feedUrls: { politics: 'https://www.cbsnews.com/latest/rss/politics' },
  },
  { name: 'Vox', lean: 'left', feedUrls: { general: 'https://www.vox.com/rss/index.xml' } },
  {
    name: 'BBC News',
    lean: 'centre',
    feedUrls: {
      general: 'https://feeds.bbci.co.uk/news/world/rss.xml',
      business: 'https://feeds.bbci.co.uk/news/business/rss.xml',
      nature: 'https://feeds.bbci.co.uk/news/science_and_environment/rss.xml',
    },
  },
  {
    name: 'CNBC',
    lean: 'centre',
    feedUrls: { general: 'https://www.cnbc.com/id/100727362/device/rss/rss.html' },
  },
  {
    name: 'Deutsche Welle',
    lean: 'centre',
    feedUrls: { general: 'https://rss.dw.com/rdf/rss-en-eu' },
  },
  { name: 'The Hill', lean: 'centre', feedUrls: { politics: 'https://thehill.com/feed/' } },
  {
    name: 'Fox News',
    lean: 'right',
    feedUrls: { general: 'https://feeds.foxnews.com/foxnews/latest' },
  },
  { name: 'New York Post', lean: 'right', feedUrls: { general: 'https://nypost.com/news/feed/' } },
  {
    name: 'National Review',
    lean: 'right',
    feedUrls: { general: 'https://www.nationalreview.com/feed/' },
  },
  {
    name: 'The Washington Times',
    lean: 'right',
    feedUrls: { politics: 'https://www.washingtontimes.com/rss/headlines/news/politics/' },
  },
  {
    name: 'Ars Technica',
    lean: 'centre',
    feedUrls: { technology: 'https://arstechnica.com/feed/' },
  },
  {
    name: 'The Verge',
    lean: 'left',
    feedUrls: { technology: 'https://www.theverge.com/rss/index.xml' },
  },
  {
    name: 'ScienceDaily',
    lean: null,
    feedUrls: { science: 'https://www.sciencedaily.com/rss/all.xml' },
  },
  { name: 'Phys.org', lean: 'centre', feedUrls: { science: 'https://phys.org/rss-feed/' } },
  { name: 'Nature', lean: null, feedUrls: { science: 'https://www.nature.com/nature.rss' } },
  { name: 'BBC Sport', lean: null, feedUrls: { sport: 'https://feeds.bbci.co.uk/sport/rss.xml' } },
  { name: 'ESPN', lean: null, feedUrls: { sport: 'https://www.espn.com/espn/rss/news' } },
  {
    name: 'Pitchfork',
    lean: null,
    feedUrls: { music: 'https://pitchfork.com/feed/feed-news/rss' },
  },
  { name: 'Variety', lean: 'left', feedUrls: { film: 'https://variety.com/feed/' } },
  { name: 'IndieWire', lean: null, feedUrls: { film: 'https://www.indiewire.com/feed' } },
  { name: 'GameSpot', lean: null, feedUrls: { games: 'https://www.gamespot.com/feeds/mashup/' } },
  { name: 'Polygon', lean: null, feedUrls: { games: 'https://www.polygon.com/rss/index.xml' } },
  { name: 'Book Riot', lean: null, feedUrls: { books: 'https://bookriot.com/feed/' } },
  {
    name: 'Kirkus Reviews',
    lean: null,
    feedUrls: { books: 'https://www.kirkusreviews.com/feeds/rss/' },
  },
  { name: 'The Kitchn', lean: null, feedUrls: { food: 'https://www.thekitchn.com/main.rss' } },
  {
    name: 'Atlas Obscura',
    lean: null,
    feedUrls: { travel: 'https://www.atlasobscura.com/feeds/latest' },
  },
  { name: 'KFF Health News', lean: null, feedUrls: { health: 'https://kffhealthnews.org/feed/' } },
  {
    name: 'Medical Xpress',
    lean: null,
    feedUrls: { health: 'https://medicalxpress.com/rss-feed/' },
  },
  {
    name: 'Forbes',
    lean: 'centre',
    feedUrls: { business: 'https://www.forbes.com/business/feed/' },
  },
  {
    name: 'The Wall Street Journal',
    lean: 'centre',
    feedUrls: { business: 'https://feeds.content.dowjones.io/public/rss/socialeconomyfeed' },
  },
  { name: 'Dezeen', lean: null, feedUrls: { art: 'https://www.dezeen.com/architecture/feed/' } },
  { name: 'PetaPixel', lean: null, feedUrls: { art: 'https://petapixel.com/feed/' } },
];

export const FEEDS: Feed[] = PUBLISHERS.flatMap(({ name, lean, feedUrls }) =>
  NEWS_CATEGORIES.flatMap(category => {
    const url = feedUrls[category];
    return url ? [{ publisher: name, lean, category, url }] : [];
  }),
);
