export const guarantee = {
  title: 'Garantia',
  request: 'Solicitar garantia',
  offline: 'Conecte-se para solicitar a garantia.',
  notAccepted: 'Pelas corridas sincronizadas, a garantia ainda não se aplica.',
  openRefund: 'Pedir reembolso na loja',
  contactSupport: 'Falar com o suporte',
  statuses: {
    premiumOnly: {
      title: 'Evolua ou peça o reembolso',
      message: 'A garantia faz parte do Premium e começa a contar no primeiro dia do teste grátis.',
    },
    inProgress: {
      title: 'Sua garantia está contando',
      message: 'Complete 28 dias de Premium e 8 corridas para poder solicitar.',
    },
    claimable: {
      title: 'Você pode solicitar a garantia',
      message: 'Seu ritmo não melhorou nas primeiras 4 semanas. Envie o pedido para análise.',
    },
    improved: {
      title: 'Você evoluiu',
      message: 'Seu ritmo melhorou nas primeiras 4 semanas, então a garantia não se aplica.',
    },
    notComparable: {
      title: 'Faltam corridas comparáveis',
      message:
        'Nenhum tipo de treino foi medido tanto na semana 1 quanto nas semanas 3 e 4. O suporte pode olhar o seu caso.',
    },
    submitted: {
      title: 'Pedido em análise',
      message: 'A resposta do suporte aparece aqui. Quem decide o reembolso é a loja.',
    },
    approved: {
      title: 'Pedido aprovado',
      message: 'Agora peça o reembolso na loja. É ela que decide e devolve o valor.',
    },
    rejected: {
      title: 'Pedido não aprovado',
      message: 'Você ainda pode pedir o reembolso direto na loja, que tem regras próprias.',
    },
  },
  progress: {
    days: 'Dias de Premium',
    runs: 'Corridas',
    count: '{{value}} de {{target}}',
  },
  comparison: { title: 'Seu ritmo', baseline: 'Semana 1', current: 'Semanas 3 e 4' },
  rules: {
    title: 'Regras da garantia',
    items: [
      'Vale para quem assina, após 28 dias de Premium e 8 corridas. Os dias de teste contam.',
      'Comparamos o ritmo da semana 1 com o das semanas 3 e 4, cada tipo de treino com ele mesmo. Em tiros e fartlek, contam os trechos fortes.',
      'Entram corridas de 1,5 km ou mais, medidas por GPS ou importadas do app de saúde.',
      'Se o ritmo não melhorou, o suporte analisa o pedido, um por conta.',
      'O reembolso é pedido à loja em que você assinou, e é ela que decide.',
    ],
  },
} as const;
