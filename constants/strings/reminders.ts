export const reminders = {
  title: 'Lembretes',
  channelName: 'Lembretes de treino',
  switchTitle: 'Lembretes de treino',
  switchDescription: 'Nos dias de treino e na véspera da prova',
  time: 'Horário',
  timePickerTitle: 'Horário do lembrete',
  upcoming: 'Próximos lembretes',
  upcomingTime: '{{date}}, às {{time}}',
  noUpcoming: 'Nenhum treino pela frente. Os lembretes voltam com o seu próximo plano.',
  trialNote: 'No teste grátis do Premium, avisamos 2 dias antes do fim, mesmo sem os lembretes.',
  permission: {
    undetermined: {
      title: 'Falta permitir as notificações',
      message: 'O celular só mostra os lembretes com a sua permissão.',
      action: 'Permitir notificações',
    },
    denied: {
      title: 'Notificações bloqueadas',
      message:
        'Para receber os lembretes, ative as notificações do Passada nos ajustes do celular.',
      action: 'Abrir ajustes',
    },
  },
  prompt: {
    title: 'Quer um lembrete nos dias de treino?',
    message: 'Avisamos às {{time}}. Dá para mudar o horário no Perfil.',
    accept: 'Ativar',
    enabled: 'Lembretes ativados',
  },
  notifications: {
    workout: {
      title: 'Treino de hoje: {{workout}}',
      body: 'Cerca de {{duration}}. Toque para ver as etapas.',
    },
    race: { title: 'É hoje: {{workout}}', body: 'Comece com calma e confie no treino. Boa prova!' },
    raceEve: {
      title: 'Amanhã é dia de prova',
      body: 'Separe a roupa e o tênis, jante o de sempre e durma cedo.',
    },
    trialEnd: {
      title: 'Seu teste grátis termina em 2 dias',
      renewingBody:
        'A assinatura começa em {{date}}. Se não quiser continuar, cancele hoje na loja.',
      cancelledBody: 'O Premium fica ativo até {{date}}, e nada será cobrado.',
    },
  },
} as const;
