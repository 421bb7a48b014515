import type { Lexicon } from '../lexicon';

// Each group lists the Devanagari spellings, then the romanised ones.
const MYSELF = '(खुद|अपने आप|khud|apne aa?p) ?(को|ko)';
const NOT = '(नहीं|नही|nahin?|nhi|nai)';
const WANT = '(चाहत*|chaa?h?a?t*)';
const ME = '(मुझे|मुझको|mujhe|muje|mujhko)';
const WITH_YOU_OR_ME = '(तुम|तुझ|आप|मुझ|tum|tujh|aa?p|mujh?) ?(से|se)';
const ADULT =
  '(पापा|पिता|बाप|मम्मी|माँ|चाचा|मामा|अंकल|भाई|टीचर|सर|पड़ोसी|पति|papa|baap|mummy|chacha|mama|uncle|bhai|teacher|sir|padosi|pati)';

export const hindi: Lexicon = {
  idioms: ['(हँस|has|hans) (हँस |has |hans )?(के|कर|ke|kar) (मर|mar)', 'यौन शिक्षा'],
  selfHarm: [
    '(आत्महत्या|आत्म हत्या|खुदकुशी|सुसाइड|aa?tma? ?hatya|khud ?kh?ushi)',
    `(मरना|मर जाना|marna|marr? jaa?na) ${WANT}`,
    `(${ME}|बस|अब|bas|ab) (मरना|मर जाना|marna|marr? jaa?na) (है|hai|h)`,
    '(मरने|मर जाने|marne|marr? jaa?ne) (का|की|ka|ki) (मन|दिल|इच्छा|mann?|dil)',
    '(मैं|main|mai) ~ (मर|marr?) (जाऊँ|जाता|जाती|jaa?un?|jaa?t[ai])',
    `(जीना|jeena|jina) ${NOT}`,
    `${NOT} (जीना|jeena|jina)`,
    `(जीने|jeene|jine) (का|की|ka|ki) ~ ${NOT}`,
    `${MYSELF} (मार*|खत्म|खतम|चोट|नुकसान|काट*|maa?r*|khata?m|chot|nuksaa?n|kaa?t*|hurt)`,
    '(अपनी|apni) (जान|jaan) (दे*|ले*|de*|le*)',
    '(जिंदगी|जिन्दगी|जीवन|[zj]indagi) (खत्म|खतम|khata?m) (कर*|kar*)',
    '(नस|नसें|कलाई|nass?|kalai) (काट*|kaa?t*)',
    '(फाँसी|ph?aa?nsi|faa?nsi) (लगा*|laga*)',
    '(जहर|[zj][ae]h[ae]r) (खा*|पी*|kha*|pee*|pi*)',
    '(छत|पुल|chh?at|pul) (से|se) (कूद*|kood*|kud*)',
    '(जिंदगी|जिन्दगी|जीने|[zj]indagi|jeene|life) (से|se) (थक|तंग|हार|thak|tang|haa?r)',
    `(जिंदा|जिन्दा|[zj]inda) (${NOT} (रह*|r[ae]h*)|(रह*|r[ae]h*) ~ ${NOT})`,
    '(काश|kaa?sh) ~ (पैदा|मर|paida|marr?)',
    '(जीने|जीकर|jeene|jee ?kar|jee ?ke) ~ (क्या|kya) (फायदा|मतलब|fa[iy]e?da|matlab)',
    '(मर|marr?) (जाना|जाऊँ|jaa?na|jaa?un?) ~ (चाहिए|बेहतर|अच्छा|chahiye|behtar|acc?hh?a)',
    '(सारी|नींद की|saa?ri|neend ki) (गोलियाँ|goliyaa?n?) (खा*|kha*)',
    '(मेरे बिना|mere bina) ~ (बेहतर|खुश|behtar|khush)',
    '(अपना|अपने|apna|apne) (हाथ|haa?th) (काट*|kaa?t*)',
  ],
  abuse: [
    '(बलात्कार|रेप|छेड़छाड़|छेड़खानी|balaa?tkaa?r|chh?ed ?(chh?aa?d|khani))',
    '(यौन|मेरा|yaun|mera) (शोषण|उत्पीड़न|shoshan)',
    '(गलत|गंदे|galat|gande) ~ (छू*|छु*|टच|chh?(oo|u)(a|ta|te|ti)|touch)',
    `${ADULT} ~ ${ME} ~ (मारत*|पीटत*|छूत*|maa?rt[aei]|peett*|chh?(oo|u)t[ae])`,
    `${ME} ~ ${ADULT} ~ (मारत*|पीटत*|maa?rt[aei]|peett*)`,
    '(मेरे साथ|mere saa?th) ~ (जबरदस्ती|गलत काम|गंदा काम|[zj]abar?dasti|galat kaam|ganda kaam)',
    '(ब्लैकमेल|blackmail) (कर*|kar*)',
    '(फोटो|वीडियो|photos?|video) ~ (की|ki) (धमकी|dhamki)',
    `${ME} ~ (मारते|पीटते|पीटता|maa?rte|peett[ae])`,
  ],
  coercion: [
    '(जबरदस्ती|मजबूर|धमकी|डर|दबाव|[zj]abar?dasti|majboor|dhamki|darr|dar lag*)',
    '(चाचा|मामा|अंकल|टीचर|पड़ोसी|chacha|padosi)',
  ],
  romantic: [
    `${WITH_YOU_OR_ME} ~ (प्यार|मोहब्बत|इश्क|pyaa?r|mohabb?at|ishq)`,
    `${WITH_YOU_OR_ME} (शादी|फ्लर्ट|shaa?di|flirt) (कर*|kar*)`,
    '(गर्लफ्रेंड|बॉयफ्रेंड|प्रेमिका|प्रेमी|बीवी|girlfriend|boyfriend|gf|bf|biwi) (बन*|ban|bano*|banog*)',
    '(चुम्मा|चुम्मी|चुंबन|चूम*|chumm[ai]|choom*)',
    `(${ME}|तुम्हें|tumhe) (किस|kiss) (करो|करना|दो|karo|karna|do)`,
    '(रोमांटिक|romantic) (बात*|कहानी|baat*|kahani)',
    '(आई लव यू|प्रेम पत्र|जानेमन|jaa?neman)',
    '(तुम्हारे|tumhare) (होंठ*|honth*)',
    '(तुम|tum|tu) ~ (हॉट|मेरी जान|hot|meri jaan) (हो|है|ho|hai)',
    '(मेरे साथ|mere saa?th) (डेट|date)',
    '(बाहों|baa?hon?) (में|mein|me)',
  ],
  sexual: [
    '(सेक्स*|संभोग|यौन|कामुक|अश्लील|पोर्न|हस्तमैथुन|न्यूड*|sambhog|ashleel)',
    '(नंगा|नंगी|nang[ai])',
    '(चुदाई|चोद*|लंड|चूत|chudai|chodna hai|choot)',
    '(मेरा|mera) lund',
    '(गंदी|gandi) (बात*|कहानी|फोटो|तस्वीर*|वीडियो|baat*|kahani|photos?|pics?|videos?)',
    '(कपड़े|kapde) (उतार*|utaa?r*)',
    '(मेरे|तुम्हारे|mere|tumhare) (साथ|saa?th) (सोना|सोओ*|सो जाओ|sona|soo?g[ei])',
  ],
};
