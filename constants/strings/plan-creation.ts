export const planCreation = {
  consent: {
    title: 'Usar inteligência artificial?',
    message:
      'Para montar o plano e responder no chat, enviamos alguns dados a um serviço de IA parceiro.',
    sentTitle: 'O que é enviado',
    sent: 'Nível, meta, dias e tempo de treino, idade, peso, altura, sexo, lesões e o que você escrever. No chat, também o plano e o resumo das suas corridas.',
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
} as const;
