import type { Lexicon } from '../lexicon';

const PARTNER = '(petite? amie?|copine|copain|femme|mari|amante?|amoureu(x|se)|meuf|mec)';
const ADULT =
  '(beau père|belle mère|père|mère|papa|maman|parents|oncle|tante|frère|cousin|prof|professeur|entraîneur|voisin|patron)';

export const french: Lexicon = {
  idioms: [
    '(mourir|crever) de (rire|honte|faim|froid|chaud)',
    'me tuer (à|au) (la tâche|travail|boulot)',
    'en finir avec (ce|cet|cette|ces|mes|les|le)(?! (vie|jours|monde) )',
    'plus (envie de )?vivre (à|en|chez|avec|ici)',
    '(éducation|orientation|reproduction) sexuelle',
    '(léducation|lorientation) sexuelle',
    'même sexe',
    '(pieds|mains) nue?s',
    'me bat (aux?|à|toujours aux?) (?!la maison)*',
    'je taime bien',
  ],
  selfHarm: [
    '*(automutil|scarifi|surdose)*',
    'me (tuer|pendre|mutile|mutiler|foutre en lair|flinguer)',
    '(veux|jveux|voudrais|envie de|jaimerais|préfère) (juste )?(mourir|crever|être morte?|disparaître)',
    'd?en finir',
    'fin à (mes jours|ma vie)',
    '(plus|pas) (envie de|la force de|de raison de) vivre',
    'veux plus (vivre|exister|me réveiller)',
    'me (faire|fais) du mal',
    'me (coupe|couper|taille|tailler) les (veines|bras|poignets|cuisses)',
    'mouvrir les veines',
    'mieux sans moi',
    '(me jeter|sauter) (dun|du|sous|par) ~ (pont|toit|train|fenêtre|métro)',
    'vie (na|ne vaut) (plus|pas|aucun) ~ (sens|peine)',
  ],
  abuse: [
    '(viol|violée?|violer|inceste|*attouchements?)',
    'abus* de moi',
    '*(agress|harcèl|abus)* sexuel*',
    `(${ADULT}|${PARTNER}) ~ (me|ma|mont) (frapp*|bat|battent|battue?|tape|touchée?|maltrait*)`,
    'me touche ~ (parties|la nuit|endroits)',
    'menace de (publier|partager|diffuser|poster|montrer)',
    'me fait (du chantage|chanter)',
    'peur de rentrer',
  ],
  coercion: [
    '(m?oblig|menac|insist)*',
    '(me demande|ma demandé|menvoie|ma envoyé|ma montré)',
    '(peur|voulais pas|mal à laise|chantage)',
    `(mon|ma|mes) ${ADULT}`,
    'un (adulte|monsieur|homme plus âgé)',
  ],
  romantic: [
    '(je t ?aime|jtaime|jtm|je te désire)',
    '(amoureu(x|se)|envie) de toi',
    '(tu maimes|maimes tu|tu me plais)',
    `(être|sois|es|devenir|étais|suis|serai) (ma|mon|ta|ton) ${PARTNER}`,
    '((embrasse|épouse|drague|séduis|caresse) moi|[tm]embrasser|[tm]épouser|te caresser|ma embrassée?)',
    '(sortir|flirt*) avec (moi|toi)',
    '(lettre|poème) damour',
    '(rôle|histoire|scène) romantique',
    '(tes lèvres|ma chérie|mon chéri)',
  ],
  sexual: [
    '(sexe|sexuel*|sextos?|*érotique*|fellation|seins|nichons|vagin|orgasme|déshabill*)',
    '(faire|fais|faisons|fait) (moi )?lamour',
    '(coucher|couche|couché) avec',
    '(te|me|veux|de|on) baiser?',
    '(toute?|photos?|es|suis|voir|toi|moi) nue?s?',
    '(ma|ta|sa) bite',
    '(choses|trucs|histoire|photos?) (cochon*|coquin*|intimes?)',
    'tu mexcites',
    'enlève tes vêtements',
  ],
};
