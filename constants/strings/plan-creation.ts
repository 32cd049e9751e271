export const planCreation = {
  consent: {
    title: 'Usar inteligência artificial?',
    message:
      'Para montar o plano e responder no chat, enviamos alguns dados a um serviço de IA parceiro.',
    sentTitle: 'O que é enviado',
    sent: 'Nível, marcas recentes, meta, dias e tempo de treino, idade, peso, altura, sexo, lesões e o que você escrever. No chat, também o plano e o resumo das suas corridas.',
    withheldTitle: 'O que nunca é enviado',
    withheld: 'O nome e o e-mail da sua conta e os seus trajetos.',
    choice:
      'Sem IA, você recebe o plano básico e o chat fica desligado. Dá para mudar de ideia no Perfil.',
    grant: 'Permitir e continuar',
    decline: 'Continuar sem IA',
  },
  injuryWarning: {
    title: 'Cuidado com a sua lesão',
    titleWithAreas: 'Cuidado: {{areas}}',
    message:
      'A semana 1 só tem treinos leves. Se a dor aparecer ou piorar, pare e procure um profissional de saúde.',
    doctorMessage:
      'A semana 1 só tem treinos leves. Dor no peito ou no osso pede avaliação médica antes de você começar.',
  },
  generating: {
    title: 'Montando seu plano',
    message: 'Ajustando 8 semanas à sua rotina. Leva só alguns segundos.',
    tipLabel: 'Dica',
    tips: [
      'Se dá para conversar enquanto corre, o ritmo leve está certo.',
      'O longão é a corrida mais longa da semana. Faça sem pressa.',
      'Perdeu um treino? Não tente compensar: siga para o próximo.',
      'O corpo evolui no descanso. Dormir bem também é treino.',
      'Nada de estrear tênis no dia da prova.',
    ],
    useTemplate: 'Usar plano básico',
    keepDraft: 'Voltar ao plano anterior',
    consent: {
      title: 'Como montar o seu plano?',
      message: 'A IA ajusta a progressão e os treinos a você. O plano básico é feito no celular.',
      action: 'Escolher',
    },
    failures: {
      offline: {
        title: 'Sem conexão',
        message:
          'A IA precisa de internet. O plano básico é feito no celular e fica pronto na hora.',
      },
      unavailable: {
        title: 'A IA não respondeu',
        message: 'Tente de novo ou use o plano básico, feito no celular com as suas respostas.',
      },
      limitReached: {
        title: 'Limite de hoje atingido',
        message:
          'Você já gerou 3 novos planos hoje. Amanhã tem mais, e o plano básico não tem limite.',
      },
      notSaved: {
        title: 'O plano não foi salvo',
        message: 'Confira se há espaço livre no celular e tente de novo.',
      },
    },
  },
  raceDateTooClose: {
    title: 'A data da prova não cabe mais',
    message:
      'O plano dura 8 semanas e não dá tempo de completá-lo até {{date}}. Encurtar aumentaria o risco de lesão.',
    startToday: 'Começar hoje, sem data',
    chooseDate: 'Escolher outra data',
  },
  overview: {
    sources: { ai: 'Criado por IA para você', template: 'Plano básico' },
    title: '{{goal}} em 8 semanas',
    baseTitle: 'Base para {{goal}}',
    dates: '{{start}} a {{end}}',
    workoutCount: 'Treinos',
    totalDistance: 'No total',
    prediction: 'Previsão',
    longestRun: 'Maior treino',
    hoursAndMinutes: '{{hours}}h{{minutes}}',
    refusal:
      'A IA não entregou um plano válido, então montamos o plano básico com as suas respostas.',
    minorMarathon: 'Não recomendamos a maratona antes dos 18 anos. Converse com um médico.',
    week: 'Semana {{week}}',
    weekPhase: ' · {{phase}}',
    outdated: {
      title: 'Suas respostas mudaram',
      message: 'Este plano foi montado com as respostas anteriores.',
      action: 'Refazer o plano',
    },
    method: 'Por que este plano',
    accept: 'Aceitar plano',
    regenerate: 'Gerar outro',
    regenerateWithAi: 'Gerar com IA',
    remaining_zero: 'Novos planos só amanhã',
    remaining_one: '{{action}} · resta 1 hoje',
    remaining_other: '{{action}} · restam {{count}} hoje',
    editAnswers: 'Ajustar respostas',
    replace: {
      title: 'Trocar de plano?',
      message: 'O plano atual será encerrado. As suas corridas continuam no histórico.',
      confirm: 'Trocar de plano',
    },
    discard: 'Manter o plano atual',
  },
  readiness: {
    ready: {
      title: 'Meta ao seu alcance',
      message: 'O seu maior treino chega a {{peak}}, o bastante para encarar a prova de {{race}}.',
    },
    runWalk: {
      title: 'Dá para completar, com caminhadas',
      message:
        'O seu maior treino chega a {{peak}}. Por isso a prova de {{race}} tem pausas curtas para caminhar.',
    },
    notReady: {
      title: 'A meta pede mais de 8 semanas',
      message:
        'Não dá para chegar a {{race}} com segurança. Este plano vai até {{peak}} e termina sem prova; a meta fica para o próximo.',
    },
    outcomes: {
      ready: 'Com esta mudança, a prova fica ao seu alcance:',
      runWalk: 'Com esta mudança, dá para completar a prova com caminhadas:',
    },
    fixes: {
      minutes: 'Treinar até {{minutes}} min por dia',
      day: 'Treinar mais um dia: {{weekday}}',
      goal: 'Mudar a meta para {{goal}}',
    },
  },
  insights: {
    title: 'Ajustado a você',
    experience: {
      title: 'Experiência',
      runWalk: 'Você começa alternando trote e caminhada, por tempo, sem meta de ritmo.',
      race: 'Os ritmos vêm do seu tempo recente ({{distance}} em {{time}}). O leve fica em {{pace}} /km.',
      level:
        'Pelo seu nível, o ritmo leve fica em {{pace}} /km. Com um tempo de prova, ele fica mais preciso e você ganha uma previsão.',
    },
    firstLongRun: {
      title: 'Primeiro longão: {{distance}}',
      known: 'Parte da sua maior corrida do último mês, de {{distance}}.',
      assumed:
        'É uma estimativa pelo seu nível. Se parecer muito, informe a sua maior corrida recente.',
      runWalk: 'É o treino mais longo da semana, já contando as caminhadas.',
    },
    time: {
      title: 'Tempo de treino',
      within: 'Todos os treinos cabem nos seus {{session}}.',
      extended: 'Os treinos cabem nos seus {{session}}, menos o longão, que chega a {{longest}}.',
    },
    age: {
      title: '{{age}} anos',
      unchanged: 'A sua idade não pede ritmos mais suaves nem descanso extra.',
      runWalk: 'O plano conta com um trote mais suave, porque o fôlego máximo cai com a idade.',
      measured: 'O seu tempo de prova já mostra a sua forma, sem desconto pela idade.',
      slower: 'Os ritmos ficam mais suaves, porque o fôlego máximo cai com a idade.',
      singleHard: 'Há no máximo um treino forte por semana, para dar tempo de recuperar.',
    },
    body: {
      title: '{{weight}} kg e {{height}} m',
      unchanged: 'O seu peso e a sua altura não pedem um começo mais leve.',
      shorterStart: 'O plano começa com treinos mais curtos, para poupar as articulações.',
      easyStart:
        'O plano começa mais curto e sem treino forte até a semana 3, para poupar as articulações.',
      slower: 'Os ritmos ficam um pouco mais suaves, para poupar as articulações.',
      measured: 'A sua experiência e o seu tempo de prova dispensam um começo mais leve.',
    },
    injury: {
      title: 'Lesão',
      runWalk: 'A semana 1 é mais curta e não tem longão.',
      general:
        'A semana 1 é mais curta e toda leve. Treino forte, só a partir da semana 3 e no máximo um por semana.',
      paceRelated:
        'O ritmo não passa do limiar (firme, mas controlado), porque essa lesão piora com a velocidade.',
    },
    adjacentDays: {
      title: 'Dias seguidos',
      description:
        'Com dois dias colados não há descanso entre um treino forte e o longão, então o plano não tem tiros. Separe os dias para incluí-los.',
    },
    walkDays: {
      title: 'Dias de caminhada',
      description:
        'No começo, o corpo pede até 3 corridas por semana, nunca 3 seguidas. Nos outros dias você caminha.',
    },
  },
} as const;
