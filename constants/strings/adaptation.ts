export const adaptation = {
  dismiss: 'Dispensar aviso',
  undone: 'Ajuste desfeito',
  applied: 'Plano ajustado',
  newPlan: 'Criar plano novo',
  historyTitle: 'Ajustes no plano',
  explanation: 'Ajustamos este treino. {{reason}}',
  datedReason: '{{date}} · {{reason}}',
  undoAdjustment: 'Desfazer: {{title}}',
  undoQuestion: {
    title: 'Desfazer este ajuste?',
    message: '“{{title}}” deixa de valer para todos os treinos que ainda faltam.',
    confirm: 'Desfazer ajuste',
  },
  adjustments: {
    down: {
      title: 'Aliviamos os treinos fortes',
      reason: 'Duas corridas seguidas foram muito puxadas.',
    },
    up: {
      title: 'Subimos o ritmo dos treinos fortes',
      reason: 'Você cumpriu três treinos seguidos no alvo e sem sofrer.',
    },
    request: { title: 'Treino aliviado', reason: 'Você pediu uma versão mais leve.' },
    fatigue: {
      title: 'Troca por treino leve',
      reason: 'Duas corridas seguidas foram muito puxadas.',
    },
    pain: { title: 'Semana leve', reason: 'A mesma dor apareceu em duas corridas seguidas.' },
    pause: {
      title: 'Volta gradual',
      reason: 'O corpo precisa se readaptar depois de dias sem treinar.',
    },
  },
  intensityMessage: '{{reason}} A intensidade agora é {{factor}}.',
  openAdjustedWorkout: 'Ver o ajuste',
  fatigue: {
    title: 'Que tal pegar mais leve?',
    swapMessage:
      'Suas duas últimas corridas foram muito puxadas. Sugerimos trocar o treino de {{date}} por um mais leve.',
    restMessage: 'Suas duas últimas corridas foram muito puxadas. Descanse bem nos próximos dias.',
    swap: 'Trocar por treino leve',
  },
  pain: {
    title: 'Dor repetida: {{areas}}',
    message:
      'Ela apareceu em duas corridas seguidas. Procure um médico ou fisioterapeuta, e pare se piorar.',
    chestMessage: 'Dor no peito ao correr pode ser grave. Pare de treinar e procure um médico já.',
    easyWeek: 'Fazer uma semana leve',
  },
  absence: {
    title: '{{count}} dias sem correr',
    message: 'Acontece. Em vez de repor os treinos, volte com menos volume ou peça outro plano.',
    easeReturn: 'Voltar aos poucos',
  },
  missed: {
    title: 'O treino de {{weekday}} ficou para trás',
    message: 'Não precisa repor. Se você correu sem o celular, dá para registrar.',
    action: 'Ver opções',
  },
  profile: {
    title: 'Seu perfil mudou',
    message: 'O plano atual foi feito com as respostas antigas. Suas corridas ficam guardadas.',
  },
  premium: {
    title: 'Ajuste automático',
    upsell: 'No Premium, os ritmos acompanham o seu cansaço e a sua evolução',
    active: 'Ligado: os ritmos acompanham o seu cansaço e a sua evolução',
    link: 'Automático no Premium',
  },
} as const;
