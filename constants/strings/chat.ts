export const chat = {
  title: 'Treinador',
  status: {
    remaining: 'IA · {{remainingCount}} de {{limit}} mensagens restantes',
    limit: 'IA · até {{limit}} mensagens por dia',
  },
  offline: 'Sem conexão. Enviamos quando ela voltar.',
  today: 'Hoje',
  yesterday: 'Ontem',
  typing: 'O treinador está escrevendo',
  ownMessage: 'Você: {{text}}',
  coachMessage: 'Treinador: {{text}}',
  intro: {
    title: 'Seu treinador de bolso',
    message:
      'Ele conhece seu plano e suas corridas, e pode sugerir mover, aliviar ou pular um treino.',
    disclaimer: 'As respostas vêm de uma IA, podem ter erros e não substituem orientação médica.',
  },
  composer: {
    label: 'Mensagem para o treinador',
    placeholder: 'Pergunte ao treinador',
    send: 'Enviar',
    errors: {
      empty: 'Escreva sua pergunta antes de enviar.',
      tooLong: 'A mensagem tem {{length}} caracteres. O limite é {{maxLength}}.',
    },
  },
  suggestions: {
    nextWorkout: 'Qual é o próximo treino?',
    week: 'Como foi minha semana?',
    tired: 'Dormi mal. Treino mesmo assim?',
    fartlek: 'O que é fartlek?',
    food: 'O que como antes do longão?',
    breathing: 'Como respirar na corrida?',
  },
  delivery: {
    pending: 'pendente',
    failed: 'Não enviada',
    overLimit: 'Não enviada: limite do dia',
  },
  consent: {
    message: 'O treinador usa IA e só responde com a sua permissão.',
    action: 'Ver o que é enviado',
  },
  limit: {
    title: 'Limite de hoje atingido',
    message: 'Você usou suas {{limit}} mensagens. Elas renovam à meia-noite de Brasília.',
    upgrade: 'Ter {{limit}} por dia no Premium',
  },
  emergency: {
    title: 'Pare agora e peça ajuda',
    message:
      'Dor no peito, desmaio ou falta de ar forte podem ser uma emergência. Pare o exercício, chame alguém por perto e ligue para o SAMU (192). Mesmo que já tenha passado, só volte a treinar depois de uma avaliação médica.',
    call: 'Ligar para o SAMU (192)',
    callFailure: 'Este aparelho não fez a ligação. Ligue 192 de qualquer telefone.',
  },
  proposal: {
    titles: { move: 'Mover {{workout}}', skip: 'Pular {{workout}}', ease: 'Aliviar {{workout}}' },
    details: {
      move: 'De {{from}} para {{to}}',
      skip: 'O treino de {{from}} sai do plano',
      ease: 'O treino de {{from}} fica mais leve',
    },
    apply: 'Aplicar no plano',
    applyAnyway: 'Aplicar mesmo assim',
    applied: 'Aplicado',
    openWorkout: 'Ver treino',
  },
  report: {
    action: 'Denunciar resposta',
    title: 'O que há de errado?',
    message: 'Enviamos esta resposta ao suporte, sem o resto da conversa.',
    reasons: {
      unsafe: 'Pode fazer mal à saúde',
      incorrect: 'Tem informação errada',
      offensive: 'É ofensiva ou inadequada',
      unhelpful: 'Não respondeu à pergunta',
    },
    submit: 'Enviar denúncia',
    submitted: 'Denúncia registrada. Vamos analisar.',
    reported: 'Resposta denunciada',
    ticket: 'Denúncia de uma resposta do treinador. Motivo: {{reason}}.\n\n{{reply}}',
  },
} as const;
