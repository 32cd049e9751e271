export const health = {
  title: 'App de saúde',
  providers: { healthKit: 'Saúde da Apple', healthConnect: 'Conexão Saúde' },
  headline: 'Todas as corridas em um só lugar',
  pitch:
    'O que você corre com o relógio entra no plano, e o que corre aqui vai para o {{provider}}.',
  switchTitle: 'Sincronizar corridas',
  switchDescription: 'Com o {{provider}}',
  permissions: 'Permissões',
  write: { title: 'Enviar corridas', description: 'Tempo, distância e calorias, sem o percurso' },
  read: { title: 'Importar corridas', description: 'Dos últimos 30 dias, sem repetir nenhuma' },
  allowed: 'Permitido',
  blocked: 'Sem permissão',
  healthKitReadNote:
    'O iPhone não informa se a leitura foi permitida. Se as corridas do relógio não aparecerem, abra o app Saúde e confira em Perfil › Apps › Passada.',
  syncNow: 'Sincronizar agora',
  lastSync: 'Última sincronização às {{time}}',
  imported_zero: 'Tudo em dia. Nenhuma corrida nova.',
  imported_one: '1 corrida importada',
  imported_other: '{{count}} corridas importadas',
  failure: 'A última sincronização não terminou. Suas corridas estão salvas; tente de novo.',
  requestAccess: 'Permitir acesso',
  access: {
    denied: {
      title: 'Acesso não permitido',
      message: 'Nada é enviado nem importado até você permitir o acesso ao {{provider}}.',
    },
    readOnly: {
      title: 'Acesso parcial',
      message: 'Para enviar suas corridas, permita também que o Passada grave no {{provider}}.',
    },
    writeOnly: {
      title: 'Acesso parcial',
      message: 'Para importar corridas, permita também a leitura de exercícios e de distância.',
    },
    notInstalled: {
      title: 'Instale o Conexão Saúde',
      message:
        'O app gratuito do Google liga o Passada ao seu relógio. Instale ou atualize e volte aqui.',
      action: 'Abrir a Play Store',
    },
    unavailable: {
      title: 'Indisponível neste aparelho',
      message:
        'Este aparelho não tem o {{provider}}. Você ainda pode registrar à mão o que correu com o relógio.',
      action: 'Registrar uma corrida',
    },
  },
} as const;
