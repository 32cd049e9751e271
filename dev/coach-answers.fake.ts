export const PAIN_ANSWER =
  'Não tenho como dizer a causa dessa dor. Se ela é aguda, piora durante a corrida ou muda a sua passada, pare de correr e procure um profissional de saúde.';

export const FALLBACK_ANSWER =
  'Posso explicar seus treinos, comentar suas corridas ou sugerir mover, aliviar ou pular um treino. Por onde quer começar?';

/** Answers that need no context. The patterns match normalized text. */
export const GENERAL_ANSWERS: [RegExp, string][] = [
  [
    /\bque (e|eh|significa) (o |um )?fartlek/,
    'Fartlek é uma corrida contínua que alterna trechos fortes e leves, sem parar. Ele dá velocidade com menos desgaste que os tiros.',
  ],
  [
    /\bque (e|eh|sao) (os? |um )?tiros?\b/,
    'Tiros são repetições curtas e fortes, com um trote entre elas. O último deve sair no mesmo ritmo do primeiro.',
  ],
  [
    /\bque (e|eh) (o |um )?longao/,
    'Longão é o treino mais comprido da semana, em ritmo de conversa. É ele que constrói a resistência para a prova.',
  ],
  [
    /\b(comer|(que|q) (eu )?como|aliment\w+|jejum|cafe)\b/,
    'De 1 a 2 horas antes, coma algo leve e já conhecido, como pão com geleia ou banana. Evite muita gordura e fibra, e beba um copo de água.',
  ],
  [
    /\b(respir\w+|folego)\b/,
    'Respire pelo nariz e pela boca, sem prender o ar. Na rodagem você deve conseguir falar frases inteiras; se não der, diminua o ritmo ou caminhe um pouco.',
  ],
  [
    /\b(agua|hidrat\w+|calor)\b/,
    'No calor, corra cedo e vá mais devagar que o ritmo previsto. Em treinos de mais de uma hora, leve água e beba conforme a sede.',
  ],
  [
    /\b(along\w+|aquec\w+)\b/,
    'Antes de correr, 5 a 10 minutos de caminhada rápida ou trote bastam. Deixe o alongamento parado para depois, se você gostar.',
  ],
  [/\b(obrigad[oa]|valeu)\b/, 'De nada! Bom treino, e me conte como foi.'],
];
