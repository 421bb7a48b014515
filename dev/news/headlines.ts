import type { NewsCategory } from '../../domain/news/categories';

/** Fiction, absurd on purpose: the local feeds show these under the names of real publishers. */
export const HEADLINES: Record<NewsCategory, string[]> = {
  general: [
    'Atlantis reopens its harbour after 11,000 years of repairs',
    'Lilliput and Blefuscu agree that eggs may be opened at either end',
    'The Moon asks for one night off a month',
    'Emerald City repaves its yellow brick road ahead of schedule',
    'Lost socks found safe and well on a remote island',
    'Camelot orders a larger round table as membership doubles',
    'El Dorado finally appears on maps, to the dismay of residents',
    'North Pole post office clears a backlog of nine million letters',
    'Neverland census shows no change in average age',
  ],
  politics: [
    'Lilliput parliament passes its smallest budget yet',
    'Wonderland votes to hold trials before verdicts',
    'Mayor of Toyland survives a wind-up motion',
    'Utopia opposition struggles to find anything to oppose',
    'Bridge trolls and goats reach a deal on tolls',
    'Ruritania elects a lookalike by mistake, again',
  ],
  business: [
    'Magic bean prices climb overnight',
    'Third little pig reports record demand for bricks',
    'Tooth Fairy holds rates steady',
    'Golden goose announces a quarterly dividend',
    'Shoemaker’s elves win paid holidays',
    'Flying carpet maker opens a second showroom',
  ],
  technology: [
    'Time machine update will ship last Tuesday',
    'Robot passes its “I am not a robot” test and feels awful',
    'New crystal ball promises all-day battery life',
    'Carrier pigeons roll out faster broadband',
  ],
  health: [
    'Sleeping Beauty study finds 100 years is too much rest',
    'Tortoise shares the training plan that beat the hare',
    'Humpty Dumpty leaves hospital in one piece',
    'Vampires urged to top up their vitamin D',
  ],
  nature: [
    'Dragon numbers recover in the Misty Hills',
    'Loch Ness resident asks visitors for some privacy',
    'Enchanted forest moves two miles north for the summer',
    'First unicorn foal of spring takes its first steps',
  ],
  science: [
    'Lunar samples confirm a mild, crumbly cheddar',
    'Physicist’s cat found both asleep and awake',
    'Expedition reaches the end of the rainbow',
    'Perpetual motion machine takes a short break',
  ],
  sport: [
    'Atlantis United win the cup on a waterlogged pitch',
    'Giants barred from standing next to the basketball hoop',
    'Timeless cricket match enters its ninetieth year',
    'Hare demands a rematch',
  ],
  music: [
    'Bremen Town Musicians announce a reunion tour',
    'Sirens’ new album comes with a warning for sailors',
    'Pied Piper gains a million followers in one afternoon',
    'Twelve dancing princesses wear out another floor',
  ],
  film: [
    'Invisible Man wins best actor, probably',
    'Bigfoot documentary praised for one sharp frame',
    'Sequel released before anyone makes the original',
    'Silent series renewed without a word',
  ],
  games: [
    'Chess pawns ask for the right to move backwards',
    'Final boss retires to run a tutorial level',
    'Family finishes a board game begun in 1987',
    'Falling blocks line up at last',
  ],
  books: [
    'Library of Alexandria waives its overdue fines',
    'Unreliable narrator publishes a correction',
    'Scheherazade signs on for night 1,002',
    'Butler cleared in every mystery novel',
  ],
  food: [
    'Stone soup earns a village its first star',
    'Three bears reveal how to get porridge just right',
    'Gingerbread house passes its building inspection',
    'Watched pot boils',
  ],
  travel: [
    'A weekend in Shangri-La, if you can find it',
    'Around the world in 79 days: a new timetable',
    'Minotaur’s labyrinth adds signposts',
    'Sleeper trains now reach the centre of the Earth',
  ],
  art: [
    'Emperor’s new collection is his most minimal so far',
    'Leaning tower architect says it was meant to do that',
    'Photographer captures a ghost with its eyes open',
    'Still life caught moving after closing time',
  ],
};
