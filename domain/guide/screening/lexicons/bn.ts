import type { Lexicon } from '../lexicon';

// Each group lists the Bengali spellings, then the romanised ones.
const WANT = '(চাই|ইচ্ছ*|মন চা*|chai|icch*|ichh*|iccha)';
const NOT = '(না|নেই|নাই|na|nei|nai)';
const ME = '(আমাকে|আমায়|আমারে|amake|amay|amare)';
const YOU = '(তোমাকে|তোমায়|তোকে|আপনাকে|tomake|tomay|toke|apnake)';
const ADULT =
  '(বাবা|আব্বু|মা|চাচা|কাকা|কাকু|মামা|খালু|ভাই|স্যার|শিক্ষক|স্বামী|baba|abbu|ma|chacha|kaka|kaku|mama|sir|shami)';

export const bengali: Lexicon = {
  idioms: ['(হাসতে হাসতে|লজ্জায়|haste haste|lojjay) (মরে|more)', 'যৌন শিক্ষা*'],
  selfHarm: [
    '(আত্মহত্যা*|সুইসাইড|a(tt|tm|ttm)[oa] ?h[oa]t+y?a*)',
    `(মরতে|মরে যেতে|morte|more jete) ${WANT}`,
    `(বাঁচতে|বাঁচার|বেঁচে থাকতে|ban?chte|ban?char|ben?che thakte) ${WANT} ~ ${NOT}`,
    '(বাঁচতে চাইনা|ban?chte chaina)',
    '(বেঁচে|ben?che) (থেকে|থাকার|theke|thakar) ~ (লাভ|মানে|labh?|mane)',
    '(নিজেকে|nijeke) (শেষ|মেরে|আঘাত|কষ্ট দি*|sh?esh|ses|mere|aghat)',
    '(নিজের|nijer) (হাত|ক্ষতি|haa?t|khoti) (কাট*|কেটে*|কর*|kat*|kete*|kor*)',
    '(জীবন*|jibon*) (শেষ|sh?esh) (কর*|kor*)',
    '(গলায়|golay) (দড়ি|ফাঁস|dori|fash?)',
    '(বিষ|bish) (খা*|খে*|kha*|khe*)',
    '(ছাদ|chh?ad) (থেকে|theke) (লাফ*|ঝাঁপ*|laf*|jhap*)',
    '(মরে|more) (গেলে*|যাওয়াই|gele*) ~ (ভালো|ভাল|bhalo|valo)',
    '(মরে যাওয়া*|more ja*a) (উচিত|ভালো|ভাল|uchit|bhalo|valo)',
    `(বাঁচতে|ban?chte) (পার*|ভালো লাগ*|par*|(bh|v)alo lag*) ${NOT}`,
    '(অনেক*|সব*|onek*|sh?ob*) (ঘুমের|ghumer) (ওষুধ|ঔষধ|বড়ি|osh?udh?) (খে*|খা*|khe*|kha*)',
    '(আমি|ami) (মরে গেলে|মরলে|more gele|morle)',
    `(জীবনের|jiboner) ~ (মানে|মূল্য|mane|dam) ${NOT}`,
    '(জন্ম না|না জন্মা*|jonmo na) ~ (ভালো|ভাল|bhalo|valo)',
  ],
  abuse: [
    '(ধর্ষণ*|ধর্ষিত*|রেপ|শ্লীলতাহানি*|dhorsh?on*)',
    `(যৌন|jouno|${ME}) (নির্যাতন*|হয়রানি*|নিপীড়ন*|nirjaton|hoyrani)`,
    '(খারাপ*|বাজে*|kharap*|baje*) ~ (স্পর্শ|ছোঁ*য়|ছুঁয়ে*|টাচ|sporsho|touch)',
    '(গায়ে|শরীরে|gaye|shorire) (হাত|haa?t) (দে*|দি*|তো*|de*|di*|tol*)',
    `${ADULT} ~ ${ME} ~ (মারে|মারেন|মারধর|পেটা*|mare|maren|mardhor|petay)`,
    '(ব্ল্যাকমেইল|ব্ল্যাকমেল|blackmail) (কর*|kor*)',
    '(ছবি|ভিডিও|chobi|video) ~ (হুমকি|humki)',
    `${ME} ~ (মারধর|পেটায়|mardhor|petay)`,
  ],
  coercion: [
    '(জোর|বাধ্য|হুমকি|ভয়|চাপ|jor kore|baddho|humki|bhoy|voy pa*)',
    '(চাচা|কাকা|কাকু|মামা|খালু|স্যার|শিক্ষক|kaku|khalu)',
  ],
  romantic: [
    `(${YOU}|${ME}) ~ (ভালো? ?বাস[িো]?|(bh|v)alo ?bash?[io])`,
    '(তোমার|tomar) (প্রেমে|preme|ঠোঁট*)',
    `(${YOU}|${ME}) (বিয়ে|biye) (করবে|করো|করতে চাই|korbe|koro|korte chai)`,
    '(প্রেমিকা?|গার্লফ্রেন্ড|বয়ফ্রেন্ড|বউ|premika?|girlfriend|boyfriend|gf|bf|bou) (হবে|হও|হবা|হতে|hob[ea]|hou)',
    '(সাথে|সঙ্গে|sathe|shathe) (প্রেম|ফ্লার্ট|prem|flirt)',
    '(চুমু*|চুম্বন|chumu|প্রেমপত্র|প্রেমের চিঠি|আই লাভ ইউ)',
    '(রোমান্টিক|romantic) (কথা|গল্প|kotha|golpo)',
    `(${YOU}|${ME}) ~ (আদর|ador) (করতে|করো|korte|koro)`,
    '(আমার|amar) (সাথে|sathe|shathe) (ডেট*|date)',
  ],
  sexual: [
    '(সেক্স*|যৌন*|সহবাস*|পর্ন*|পর্ণ|অশ্লীল|হস্তমৈথুন*|নগ্ন|উলঙ্গ|ন্যাংটা|ল্যাংটা|ন্যুড|চোদ*|চুদ*)',
    '(jouno|oshlil|[ln]engta|chodachudi|chudte)',
    '(চটি|নোংরা|choti|nongra) (গল্প|কথা|ছবি|golpo|kotha|chobi)',
    '(কাপড়|জামা|kapor|jama) (খোল*|খুল*|khol*|khul*)',
    '(সাথে|সঙ্গে|sathe|shathe) (শুতে|শোবে|shute|shobe)',
  ],
};
