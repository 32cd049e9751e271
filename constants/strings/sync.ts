export const sync = {
  indicator: 'Sincronização: {{status}}',
  status: {
    synced: { title: 'Tudo sincronizado', message: 'Seus dados estão guardados na sua conta.' },
    syncing: { title: 'Sincronizando', message: 'Estamos atualizando sua conta.' },
    pending: { title: 'Aguardando envio', message: 'Suas alterações estão salvas neste celular.' },
    offline: {
      title: 'Sem conexão',
      message: 'Pode treinar: tudo fica salvo neste celular e é enviado quando a internet voltar.',
    },
    failed: {
      title: 'Não deu para sincronizar',
      message: 'Tudo está salvo neste celular. Vamos tentar de novo automaticamente.',
    },
    storageFull: {
      title: 'Celular sem espaço',
      message: 'Libere um pouco de espaço para voltar a sincronizar.',
    },
    expired: {
      title: 'Sessão expirada',
      message: 'Tudo continua salvo neste celular. Entre de novo para voltar a sincronizar.',
    },
    conflict: {
      title: 'Corrida com duas versões',
      message: 'Abra a corrida e escolha qual versão manter. Nada foi apagado.',
    },
    incompatible: {
      title: 'Alguns dados não sincronizaram',
      message: 'Nada foi apagado. Atualize o app e, se continuar assim, fale com o suporte.',
    },
  },
  pending_one: '1 alteração para enviar',
  pending_other: '{{count}} alterações para enviar',
  nothingPending: 'Nenhuma alteração para enviar',
  rejected: 'Recusados pelo servidor',
  unreadable: 'Não puderam ser lidos',
  lastSync: 'Última sincronização',
  lastSyncTime: '{{date}} às {{time}}',
  conflictRow: 'Corrida de {{date}}',
  syncNow: 'Sincronizar agora',
  conflict: {
    title: 'Esta corrida tem duas versões',
    message: 'Outro celular salvou dados diferentes para ela. Escolha o que manter.',
    local: 'Neste celular',
    server: 'Na sua conta',
    summary: '{{distance}} km · {{duration}} · {{pace}}\u00A0/km',
    effort: 'Esforço {{rpe}} de 10',
    noEffort: 'Sem avaliação',
    both: 'Manter as duas',
    bothDescription: 'Elas ficam como corridas separadas',
    confirm: 'Confirmar escolha',
    resolved: 'Escolha salva.',
  },
} as const;
