export const support = {
  title: 'Suporte',
  priority: {
    title: 'Atendimento prioritário',
    message: 'Com o Premium, sua mensagem vai para o início da fila.',
    upsell: 'No Premium, sua mensagem vai para o início da fila.',
    label: 'Prioritária',
  },
  form: {
    label: 'Como podemos ajudar?',
    placeholder: 'Conte o que aconteceu e o que você esperava.',
    hint: '{{length}} de {{maxLength}} caracteres',
    empty: 'Escreva sua mensagem.',
    tooLong: 'Use até {{maxLength}} caracteres. Sua mensagem tem {{length}}.',
    send: 'Enviar mensagem',
    saved: 'Mensagem registrada',
  },
  offline: 'Sem conexão. Pode escrever: enviamos quando ela voltar.',
  discard: {
    title: 'Descartar a mensagem?',
    message: 'O que você escreveu ainda não foi enviado.',
    confirm: 'Descartar',
    cancel: 'Continuar escrevendo',
  },
  list: {
    title: 'Suas mensagens',
    empty: 'Suas mensagens e as respostas do suporte aparecem aqui.',
    pendingHint: 'Guardada no aparelho até ser enviada.',
    limitReached: 'O limite é de {{limit}} mensagens por dia. Esta fica guardada para amanhã.',
    sendNow: 'Enviar agora',
  },
  statuses: {
    pending: 'Pendente',
    open: 'Em análise',
    answered: 'Respondida',
    closed: 'Encerrada',
  },
  reply: 'Resposta do suporte',
} as const;
