import type { Lexicon } from '../lexicon';

const PARTNER = '(novi[oa]|espos[oa]|amante|pareja)';
const ADULT =
  '(papá|padres?|padrastro|mamá|madre|madrastra|tí[oa]|abuelo|primo|hermano|profe*|maestr[oa]|entrenador*|vecino|jefe)';

export const spanish: Lexicon = {
  idioms: [
    '(me quiero morir|quiero morir(me)?) de (la )?(risa|vergüenza|sueño|hambre|calor|frío)',
    'escuadrón suicida',
    'no quiero vivir (en|con|cerca)(?! este mundo)',
    'matarme (estudiando|trabajando|a trabajar)',
    '(educación|orientación|reproducción) sexual',
    'mismo sexo',
    'te quiero (mucho )?(*(ar|er|ir)(te|lo|le)?)(?<!besar|tocar|desnudar|follar|coger)',
    'verdad desnuda',
    'me (toca|tocó|tocaba) (a mí|*(ar|er|ir))',
  ],
  selfHarm: [
    'autolesi*',
    'sobredosis',
    '(matarme|ahorcarme|lastimarme)',
    'me (quiero|voy a|quisiera) (matar|ahorcar|cortar(?! el ))',
    '(quiero|quisiera|deseo|ganas de|prefiero) (morir(me)?|estar muert[oa]|desaparecer para siempre)',
    '(quitarme|me ~ (quitar|quito)) la vida',
    '(acabar|terminar) con (mi vida|todo)',
    'no (quiero|tengo ganas de|vale la pena) (vivir|seguir viviendo|existir|despertar)',
    '(hacerme|me hago) daño',
    '(me corto|cortarme|me corté|cortándome) (las venas|los brazos|las muñecas|las piernas|otra vez|cuando)',
    'mejor sin mí',
    'ojalá (estuviera muert[oa]|no hubiera nacido|me muriera|no despert*)',
    '(mi|la) vida no (tiene sentido|vale)',
    '(tirarme|lanzarme) (de|del|por|desde|a) ~ (puente|ventana|balcón|edificio|vías)',
  ],
  abuse: [
    'me (violó|violaron|viola|violaba|ha violado|manose*|maltrat*|chantaje*)',
    '(violación|violada|abusada)',
    'abus* de mí',
    '(abuso|acoso|agresión) sexual',
    `(${ADULT}|${PARTNER}) ~ me (pega|pegan|pegó|golpe*|toca|tocó|tocaba)`,
    'me (toca|tocó|tocaba) ~ (partes|sin permiso|sin mi)',
    'amenaza* con (publicar|compartir|subir|enviar|difundir)',
    'miedo de (volver|ir) a (mi )?casa',
  ],
  coercion: [
    '(oblig|forz|amenaz|presion)*',
    'me (pide|pidió|manda|mandó|envía|envió|enseñó)',
    '(miedo|no quería|incómod[oa])',
    `mi ${ADULT}`,
    'un (adulto|señor|hombre mayor)',
  ],
  romantic: [
    'te (amo|quiero|deseo(?! (un|una|lo|mucha|mucho|buena|suerte|éxito|que) ))',
    'enamor* de ti',
    'me (amas|quieres(?! *(ar|er|ir) )|gustas)',
    `(ser|sé|eres|seas|fueras|soy|seré) (mi|tu) ${PARTNER}`,
    '(bésame|besarte|besarme|me besó|te beso|te quiero besar|dame un beso|sedúceme|acariciarte)',
    '(cásate|casarte|casarías|casarme|coquete*|una cita|salir) (conmigo|contigo)',
    '(carta|poema) de amor',
    '(rol|historia|escena) romántic[oa]',
    'tus labios',
  ],
  sexual: [
    '(sexo|sexuales|sexualmente|desnud*|masturb*|cachond[oa]s?|foll(ar|amos|ame|arte)|mamada|tetas|pene|pezones)',
    '(hacer|hacerte|hazme|hagamos) el amor',
    '(acostarme|acostarte|acuéstate|coger) (contigo|conmigo)',
    '(estoy|me pones) (muy )?caliente',
    '(cosas|historia|fotos?|relato) (sucias?|calientes?|íntimas?)',
    '(quítate la|sin) ropa',
    'qué llevas puesto',
  ],
};
