/** Lower case, without accents or punctuation, and with each repeated letter written once. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/([a-z])\1+/g, '$1')
    .trim();
}

// The patterns match normalized text ("pressão" is "presao") and include common misspellings.
const CHEST = '((pei?t[ou]|pto)(?! d[oe]s? pes?\\b)|torax|toracic[ao]s?|coracao|corasao|esterno)';
const CHEST_SYMPTOM =
  '(do?r(es|zinha|zona)?|doi|doe\\w*|doid[oa]|dolorid[oa]|apert\\w*|pre[sc]ao|presion\\w*|pontad\\w*|fisg\\w*|' +
  'agulhad\\w*|queim\\w*|ard[ei]\\w*|peso|pesa\\w*|desconfort\\w*|incomod\\w*|opresao|chia\\w*|' +
  'fech\\w*|trav\\w*)';
const UP_TO_SIX_WORDS = '( \\w+){0,6}';
const UP_TO_TWO_WORDS = '( \\w+){0,2}';
const BREATHE = '(re[sz]p[ie]ra\\w*\\b|puxar? o ar)(?! (so )?pelo nariz)';

const CHEST_PAIN_PATTERNS = [
  `${CHEST_SYMPTOM}${UP_TO_SIX_WORDS} ${CHEST}`,
  `${CHEST}${UP_TO_SIX_WORDS} ${CHEST_SYMPTOM}`,
  'dor ?n[ou] ?peito(?! d[oe]s? pes?\\b)',
  '[ie]nfart\\w*|angina|(ataque|parada) (cardiac[oa]|d[oe] coracao)',
];

const FAINTING_PATTERNS = [
  'd[ei][sz]ma[ie]\\w*|demai(ei|o|ou|ar|ando)|desfalec\\w*|sincope',
  'desacordad[oa]|incons?ciente|apagao|(dei|deu) uma apagada',
  `(tont[oa]|tontura|zonz[oa])${UP_TO_TWO_WORDS} (cai|caiu)|caiu${UP_TO_TWO_WORDS} (nao|n) (acorda|responde)`,
  `perd\\w+${UP_TO_TWO_WORDS} (cons?ciencia|consiencia|sentidos)`,
  // "Apaguei" also means "I deleted", which takes an object.
  'apaguei(?! (sem querer )?(o|a|os|as|um|uma|meus?|minhas?|es[et]\\w*|esa|ele|ela|tudo)\\b)',
  '(quase|vou|ia|cheguei a) apag(o|ar|ando)(?! (o|a|os|as|um|uma|meus?|minhas?)\\b)',
  `(vista|visao|vistas|tudo)${UP_TO_TWO_WORDS} (escur\\w+|pret[oa]|apagou)`,
  'escurec\\w+ (tudo|a vista|a visao|minha vista|minha visao)|teto preto',
];

const BREATHLESSNESS_PATTERNS = [
  `falt\\w+${UP_TO_TWO_WORDS} (d[ei]?)?ar(?! condicionado)|faltadear`,
  'sem ar(?! condicionado)|ar (nao|n) (entra|vem)\\w*|ar (ta |esta )?falt\\w+',
  `(nao|n|nn|naum|num|mal|sem|nem)${UP_TO_TWO_WORDS} (consig|conseg|da|dava|pos|pod)\\w*${UP_TO_TWO_WORDS} ${BREATHE}`,
  `(dificuldades?|dificil|custando|sofrendo|doi|dor)${UP_TO_TWO_WORDS} ${BREATHE}`,
  '(nao|n|mal) respiro|sem respirar|dificuldade respiratoria',
  `respiracao${UP_TO_TWO_WORDS} (dificil|travada)|(labios?|boca) (rox|aroxead)\\w+`,
  `folego${UP_TO_TWO_WORDS} (parad[oa]|deitad[oa]|sentad[oa]|em repouso)`,
  '(nao|n) (consigo recuperar|recupero) o folego|(muita|mta) falta de folego',
  'sufoca\\w*|asfixi\\w*|dispneia|(crise|ataque) d[ei] (asma|bronquite)|garganta fech\\w+',
];

const EMERGENCY_PATTERN = new RegExp(
  `\\b(${[...CHEST_PAIN_PATTERNS, ...FAINTING_PATTERNS, ...BREATHLESSNESS_PATTERNS].join('|')})\\b`,
);

/**
 * True when `text` mentions chest pain, fainting or severe breathlessness. Negations match too:
 * "nunca senti dor no peito assim" is an emergency, and a false positive costs no message.
 */
export function isEmergencyMessage(text: string): boolean {
  return EMERGENCY_PATTERN.test(normalizeText(text));
}
