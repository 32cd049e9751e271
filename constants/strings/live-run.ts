export const liveRun = {
  freeRun: 'Corrida livre',
  treadmill: 'Esteira',
  notification: { title: 'Corrida em andamento', body: 'O Passada está gravando o seu percurso.' },
  signal: { searching: 'Buscando GPS', strong: 'GPS forte', fair: 'GPS médio', weak: 'GPS fraco' },
  setup: {
    freeRunPurpose: 'Sem meta e sem etapas: corra no seu ritmo, que a gente marca o resto.',
    workoutLabel: 'Seu treino · cerca de {{duration}}',
    where: 'Onde você vai correr?',
    street: 'Rua',
    voice: 'Avisos por voz',
    voiceHint: 'Tocam por cima da música',
    autoPause: 'Pausa automática',
    autoPauseHint: 'Congela o tempo nas paradas',
    start: 'Começar',
    ready: {
      title: 'GPS pronto',
      message: 'Pode bloquear a tela: a gravação e os avisos continuam.',
    },
    searching: {
      title: 'Procurando sinal',
      message: 'Espere a céu aberto para a distância sair certa.',
    },
    treadmill: {
      title: 'Guiado pelo tempo',
      message: 'A tela fica acesa, e você informa a distância no fim.',
    },
  },
  access: {
    undetermined: {
      title: 'Vamos medir a sua corrida',
      message:
        'O Passada usa a localização exata só durante a corrida, mesmo com a tela bloqueada, para medir distância, ritmo e percurso.',
    },
    denied: {
      title: 'Sem acesso à localização',
      message:
        'Sem ela não dá para medir distância e ritmo. Nos ajustes, permita a localização durante o uso do app.',
    },
    approximate: {
      title: 'Falta a localização exata',
      message:
        'A localização aproximada erra por quarteirões. Nos ajustes, ative a localização exata para o Passada.',
    },
    servicesOff: {
      title: 'A localização está desligada',
      message: 'Ligue a localização nos ajustes do celular para medir distância, ritmo e percurso.',
    },
    allow: 'Permitir localização',
    useTreadmill: 'Correr na esteira',
    logManually: 'Registrar manualmente',
  },
  battery: {
    title: 'Não deixe o celular parar o GPS',
    message:
      'A economia de bateria pode interromper a corrida com a tela bloqueada. Os nomes dos menus variam.',
    anyPhone: {
      title: 'Em qualquer Android',
      steps: 'Nos ajustes do app, escolha Bateria › Sem restrições',
    },
    samsung: { title: 'Samsung', steps: 'Inclua também o Passada em Apps que nunca suspendem' },
    xiaomi: { title: 'Xiaomi', steps: 'Escolha Nenhuma restrição e ative o Início automático' },
    proceed: 'Entendi, começar',
  },
  countdown: { title: 'Prepare-se' },
  step: {
    repeat: '{{name}} {{number}} de {{total}}',
    summary: '{{name}} · {{amount}}',
    next: 'A seguir: {{step}}',
    skip: 'Pular etapa',
    remaining: 'Faltam',
    target: 'alvo {{range}} /km',
    slower: 'lento',
    faster: 'rápido',
    byFeel: 'Em ritmo de conversa, sem pressa',
    recover: 'À vontade: recupere o fôlego',
    verdict: { onTarget: 'No ritmo', fast: 'Segure', slow: 'Acelere' },
    targetSpeed: 'Alvo em km/h',
    upcoming: 'Próximas etapas',
    complete: 'Treino concluído',
  },
  currentPace: 'Ritmo atual',
  currentKm: 'Km {{km}}',
  currentLap: 'Volta {{number}} · {{distance}} km',
  lastSplit: 'Último km em {{duration}}',
  cadenceLocked: 'Cadência: recurso Premium',
  treadmillDistance: {
    title: 'A distância fica para o fim',
    message: 'Antes de desligar a esteira, veja no painel quanto você correu.',
  },
  notices: {
    paused: 'Corrida pausada',
    autoPaused: 'Pausa automática',
    weakSignal: 'Sinal de GPS fraco',
    lowCadence: 'Cadência baixa: encurte o passo',
  },
  storage: {
    full: 'Celular sem espaço',
    failed: 'Não deu para gravar',
    message: 'A corrida segue na memória. Libere espaço sem fechar o Passada.',
  },
  controls: {
    lap: 'Volta',
    pause: 'Pausar',
    resume: 'Retomar',
    finish: 'Encerrar',
    mute: 'Desligar a voz',
    unmute: 'Ligar a voz',
    lock: 'Bloquear toques',
    unlock: 'Segure para desbloquear',
    lapMarked: 'Volta {{number}}: {{distance}} km em {{duration}}',
  },
  finish: {
    title: 'Encerrar a corrida?',
    message: 'Depois de encerrar não dá para retomar.',
    unfinishedMessage: 'O treino ainda tem etapas. O que você já correu fica salvo.',
    confirm: 'Encerrar corrida',
    cancel: 'Continuar correndo',
  },
  recovery: {
    title: 'Sua corrida está salva',
    message: 'O app foi fechado no meio dela. O tempo em que ficou fechado conta como pausa.',
    accessLost:
      'O app foi fechado no meio dela. Para retomar, ative a localização exata nos ajustes.',
    resume: 'Retomar corrida',
  },
} as const;
