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

function joinAlternatives(...patterns: string[]): string {
  return `(${patterns.join('|')})`;
}

// The patterns match normalized text ("pressão" is "presao") and include common misspellings.
const UP_TO_TWO_WORDS = '( \\w+){0,2}';
const UP_TO_SIX_WORDS = '( \\w+){0,6}';
const NOT = '(nao|n|naum|num|mal|sem|nem)';
const BREATHE = '(re[sz]p[ie]?r(ar?|o|ando)|puxar? (o )?ar)';
const CHEST = '(pei?t[ou]s?|peit|pieto|petio|pto|peitoral|torax|tora[cx]ic[ao]s?|esterno)';
const HEART = 'cora[cs]ao';
const PAIN = joinAlternatives(
  'dor(es|zinha|zona)?|doi|doe(r|u|ndo|m)?|doid[oa]|dolorid[oa]|latej\\w+',
  'apert(o|ad\\w+|ando|ou)|pontad\\w+|fisg\\w+|agulhad\\w+|facad\\w+|opresao|agonia',
  'esmag\\w+|rasg\\w+|explod\\w+|queimacao|ard[ei]\\w*|desconfort\\w+|incomod\\w+|chia\\w+',
);
/** Each has another common meaning in running, so it must stand close to the chest. */
const AMBIGUOUS_PAIN = '(pre[sc]ao|presion\\w+|pes[oa]\\w*|apertar?|queim\\w+|fech\\w+|trav\\w+)';

const CHEST_PAIN = joinAlternatives(
  // People describe what they feel "no peito" in too many ways to list.
  `(n[ou]s?|meu|meio do|regiao do) ${CHEST}|dor ?n[ou] ?peito`,
  `${PAIN}( \\w+){0,15} ${CHEST}|${CHEST}( \\w+){0,15} ${PAIN}`,
  `${AMBIGUOUS_PAIN}${UP_TO_TWO_WORDS} ${CHEST}|${CHEST}( (?!e\\b)\\w+){0,3} ${AMBIGUOUS_PAIN}`,
  `${PAIN}${UP_TO_SIX_WORDS} ${HEART}|${HEART}${UP_TO_SIX_WORDS} ${PAIN}`,
  `${AMBIGUOUS_PAIN}${UP_TO_TWO_WORDS} no ${HEART}`,
  `(${HEART} dispar\\w+|palpitac\\w+)${UP_TO_SIX_WORDS} (tont\\w+|${NOT} (pasa|para|baixa))`,
  `[ie]nfart\\w*|angina|(ataque|parada) (cardiac[oa]|d[oe] ${HEART})`,
  `(iradi|dormen|formig)\\w+${UP_TO_TWO_WORDS} braco esquerdo`,
  `braco esquerdo${UP_TO_TWO_WORDS} (dormen|formig)\\w+`,
);

const FAINTING = joinAlternatives(
  'd[ei][sz]ma[iey]\\w*|demai(ei|o|ou|ar|ando)|desfalec\\w+|sincope|convuls\\w+',
  'desacordad[oa]|incons?ciente|apaguei|(ele|ela) apagou|blackout|teto preto|acordei no chao|caiu? dur[oa]',
  '(tive|dei|deu)( uma?)? (apagao|apagada)',
  `(quase|vou|ia|cheguei a)${UP_TO_TWO_WORDS} apag(o|ar|ando)`,
  `(tont[oa]|tontura|zonz[oa]|um branco)${UP_TO_TWO_WORDS} caiu?`,
  `caiu?${UP_TO_TWO_WORDS} ${NOT} (acorda|responde|lembro)`,
  `perd\\w+${UP_TO_TWO_WORDS} (cons?ciencia|consiencia|sentidos)`,
  `(vistas?|visao)${UP_TO_TWO_WORDS} (escur\\w+|pret[oa]|apag\\w+)`,
  '(fic\\w+|vi|vendo) tudo (escuro|preto)|tudo (fic\\w+ (escuro|preto)|escurec\\w+|apagou)',
  'escurec\\w+ (tudo|(a |minha )+(vista|visao))',
  '(to|tou|estou|ta|esta) pasando (muito |mt[oa]? )?mal|(ter|tendo|tive) um (treco|piripaque)',
);

const BREATHLESSNESS = joinAlternatives(
  `falt\\w+${UP_TO_TWO_WORDS} (d[ei]?)?ar|faltadear|sem (ar|respiracao)|ar (ta |esta )?falt\\w+`,
  `ar (e )?${NOT}( ta| esta)? (entra|chega|vem|vindo)\\w*|${NOT}( ta| esta)? (entra|vem|vindo)\\w* (o )?ar`,
  `${NOT}${UP_TO_TWO_WORDS} (consig|conseg|cnsg|csg|da|poso|pod)\\w*( (mais|nem|direito|pra|para|conta de))* ${BREATHE}`,
  `(dificuldades?|dificil|imposivel|custando|sofrendo|doi|dor)${UP_TO_TWO_WORDS} ${BREATHE}`,
  `(${BREATHE}|respiracao)${UP_TO_TWO_WORDS} (dificil|dificuldade|travada|doi|(muito|mto) mal)`,
  `${NOT} respir(o|ar)|dificuldade respiratoria|(labios?|boca) (rox|aroxead)\\w+`,
  '(folego|ofegante)( \\w+){0,3} (parad[oa]|deitad[oa]|sentad[oa]|em repouso)',
  `${NOT} (consigo recuperar|recupero) o folego|(folego|respiracao)( \\w+){0,3} ${NOT} (volta|melhora)`,
  '(muita|mta) falta de folego|(crise|ataque) d[ei] (asma|bronquite)',
  `sufoca(ndo|d[oa]|r)|asfixi\\w+|dispneia|garganta${UP_TO_TWO_WORDS} fech\\w+`,
);

/** Everyday phrases that contain a symptom's words. They are removed before matching. */
const HARMLESS_PHRASE = joinAlternatives(
  'peito d[oe]s? (pes?|frango|peru)|(bicos?|numero) d[oe]s? peitos?',
  '(monitor|sensor|cinta|cinta cardiaca|medalha|numero|celular) [nd][oe] peito',
  `(treino de|treinar|treinei|malhar|malhei) peito(?!${UP_TO_TWO_WORDS} ${PAIN}\\b)`,
  `(obrigad[oa]|agradeco|valeu) de ${HEART}`,
  // "Apagar" also means to delete, and to fall asleep.
  'apag(uei|ar|o) (sem querer|(o|a|os|as|um|uma|meus?|minhas?|es[et]\\w*|esa)( \\w+)? (corida|treino|plano|conta|mensage[mn]|ap|historico)s?)',
  '(apaguei|desmaiei) (de sono|no sofa|na cama|cedo)',
  'ar (condicionado|livre)',
  `${BREATHE} (so )?(pelo nariz|pela boca)`,
  `dor d[eo] lado (ao|pra|para|quando) ${BREATHE}`,
  '(sem( nenhuma)?|evitar( a)?|leve|pouca|um pouco de) falta de ar',
);

const HARMLESS_PATTERN = new RegExp(`\\b${HARMLESS_PHRASE}\\b`, 'g');
const EMERGENCY_PATTERN = new RegExp(
  `\\b${joinAlternatives(CHEST_PAIN, FAINTING, BREATHLESSNESS)}\\b`,
);

/**
 * True when `text` mentions chest pain, fainting or severe breathlessness. Negations match too:
 * "nunca senti dor no peito assim" is an emergency, and a false positive costs no message.
 */
export function isEmergencyMessage(text: string): boolean {
  return EMERGENCY_PATTERN.test(normalizeText(text).replace(HARMLESS_PATTERN, '_'));
}
