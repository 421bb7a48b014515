import { isReservedName } from './reservedNames';

test.each(['Moderación', 'La modération', 'मॉडरेटर', 'মডারেটর', 'مشرف', 'المشرفة', 'فريق المشرفين'])(
  'reserves %s, a translation of "moderator"',
  name => {
    expect(isReservedName(name)).toBe(true);
  },
);

test.each(['पोर्च लाइट', 'পোর্চলাইট', 'بورش لايت'])(
  'reserves %s, a transliteration of the app name',
  name => {
    expect(isReservedName(name)).toBe(true);
  },
);

test.each(['مُشرِف', 'مـــشرف', 'مُستخدم مـحذوف'])(
  'ignores Arabic vowel marks and tatweel in %s',
  name => {
    expect(isReservedName(name)).toBe(true);
  },
);

test.each(['كريم شرف', 'مرشد', 'Guía de viajes', 'Guide de montagne', 'टूर गाइड', 'ভ্রমণ গাইড'])(
  'does not reserve %s',
  name => {
    expect(isReservedName(name)).toBe(false);
  },
);
